import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const buildDirectory = process.env.WEB_BUILD_DIRECTORY ?? 'dist';
const port = Number(process.env.WEB_PORT ?? 4310);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npx sirv ${buildDirectory} --single --quiet --host 127.0.0.1 --port ${port}`,
    url: baseURL,
  },
});
