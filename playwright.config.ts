import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/stack/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.screenshots.ts',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmark', testMatch: 'benchmarks/*.benchmark.ts', timeout: 600_000 },
  ],
});
