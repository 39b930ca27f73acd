import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../../dev/chromium.js';

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: './support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  // The spec's limit for a live update.
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Toronto',
    launchOptions: getLaunchOptions(),
  },
});
