import { existsSync } from 'node:fs';
import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

if (!existsSync(process.env.PREVIEW_MODEL ?? ''))
  throw new Error('Set PREVIEW_MODEL to the path of an instruction-tuned GGUF file.');

export default defineConfig({
  ...base,
  testDir: '.',
  globalSetup: '../e2e/support/global-setup.ts',
  workers: 1,
  timeout: 1_800_000,
  expect: { timeout: 900_000 },
});
