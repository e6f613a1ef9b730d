import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser-options';

// Playwright empties its output directory at start, so each run has its own. Workers inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: `output/e2e/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/preview-server.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    deviceScaleFactor: 1,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
