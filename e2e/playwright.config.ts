// Runs the app's browser preview, at a phone's size, against the real server.
import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium.ts';
import { PORTS, PREVIEW_URL, STACK_ENVIRONMENT } from './support/stack.ts';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: `../test-results/${PORTS.preview}`,
  // All tests share the server's clock and the feed stub.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Vienna',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npx tsx scripts/dev.ts --no-metro --built-preview --reset',
    cwd: '..',
    env: STACK_ENVIRONMENT,
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    // The first start imports the sample region and compiles the transit search.
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
