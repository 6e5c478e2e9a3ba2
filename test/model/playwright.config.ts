import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: ['./require-model.ts', '../e2e/support/global-setup.ts'],
  workers: 1,
  timeout: 1_800_000,
  expect: { timeout: 900_000 },
});
