import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: [],
  webServer: {
    command: 'npm run dev',
    cwd: '../..',
    // Playwright empties test-results/ before each run, so the install is always fresh.
    env: { PORT: '0', PREVIEW_DATA: 'test-results/dev-server-data' },
    // Playwright stores the named group in the environment variable PREVIEW_URL.
    wait: { stdout: /Preview: (?<preview_url>\S+)/ },
    timeout: 600_000,
  },
});
