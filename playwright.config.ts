import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/chromium';
import { APP_URL } from './test/e2e/addresses';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { baseURL: APP_URL, viewport: { width: 390, height: 844 }, actionTimeout: 30_000, launchOptions },
  webServer: {
    command: 'tsx test/e2e/serve.ts',
    url: APP_URL,
    timeout: 1_200_000,
    reuseExistingServer: !process.env.CI,
  },
});
