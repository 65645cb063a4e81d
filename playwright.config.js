import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    // No site in the tests is in the phone's zone, so a time shown in the wrong one cannot pass.
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    // Only the tests of installing allow the service worker, as it would hide requests from `page.route`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
});
