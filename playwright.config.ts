import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/server/find-chromium.ts';

// Not the dev server's default port, so that tests can run beside `npm run dev`.
const port = process.env.PORT ?? '8091';
const previewUrl = `http://127.0.0.1:${port}`;
const runningServerUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: runningServerUrl ?? previewUrl,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: 'npm run build:web && npm run preview',
        url: previewUrl,
        env: { PORT: port },
        timeout: 600_000,
      },
});
