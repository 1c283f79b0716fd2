// `npm run capture:screenshots`: the end-to-end set-up, applied to the capture scripts.
import { defineConfig } from '@playwright/test';

import e2eConfig from '../playwright.config.ts';

export default defineConfig({
  ...e2eConfig,
  testMatch: '*.capture.ts',
  globalSetup: '../support/globalSetup.ts',
  outputDir: `../${e2eConfig.outputDir}`,
  // A script captures up to 15 states in four variants each.
  timeout: 600_000,
  use: { ...e2eConfig.use, deviceScaleFactor: 2 },
  webServer: [e2eConfig.webServer ?? []]
    .flat()
    .map(server => ({ ...server, cwd: '../..' })),
});
