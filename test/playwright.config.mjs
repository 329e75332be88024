import { defineConfig } from '@playwright/test';
import { chromiumLaunch } from '../dev/server/chromium.ts';

export default defineConfig({
  testDir: 'browser',
  globalSetup: './browser/support/serve-app.ts',
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunch(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from Japan, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
