import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '../dev/server/chromium';

const PREVIEW = 'http://localhost:8081';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  // The first test waits for the first bundle, and reading or printing takes seconds.
  timeout: 420_000,
  expect: { timeout: 90_000 },
  use: {
    baseURL: PREVIEW,
    launchOptions: chromiumOptions(),
    locale: 'en-IE',
    viewport: { width: 390, height: 844 },
    actionTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    cwd: '..',
    url: PREVIEW,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
