// Playwright runs the flows, and the screenshots, against the exported browser preview.
import { defineConfig } from '@playwright/test';

import { launchOptions, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `sirv dist/preview --port ${PREVIEW_PORT} --quiet`, url: PREVIEW_URL },
});
