import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions, PHONE } from '@dev/host/chromium';

// The timeouts only end a test that is stuck. They are long enough for a loaded machine.
export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildApp.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
