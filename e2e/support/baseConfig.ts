import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './chromium';
import { PHONE_VIEWPORT } from './viewports';

// All workers share one server process.
const MAX_WORKER_COUNT = 4;

// Playwright empties `outputDir`, so concurrent runs need their own. Workers inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export const baseConfig = defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: PHONE_VIEWPORT,
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    // A service worker's requests bypass `page.route`. A test can allow it in `openBrowser`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
