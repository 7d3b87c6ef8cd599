import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from '@vanclerk/dev/chromium';

const LONGEST = 'everyScreen.spec.ts';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  // Projects start in this order, so no core sits idle while the longest runs on.
  projects: [
    { name: 'screens', testMatch: LONGEST },
    { name: 'flows', testIgnore: LONGEST },
  ],
  fullyParallel: true,
  workers: Math.min(4, Math.ceil(0.75 * availableParallelism())),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    locale: 'en-US',
    timezoneId: 'America/New_York',
    // Each test would otherwise download and store the whole app.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
