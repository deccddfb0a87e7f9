import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  findChromium,
  getDatabaseUrl,
  PREVIEW_PORT,
  previewUrl,
} from './test/e2e/support/settings';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Real OCR takes several seconds a page, and longer while another test's pages are queued.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node --import tsx dev/scripts/dev.mts --build',
    url: previewUrl,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    env: {
      API_PORT: API_PORT,
      PREVIEW_PORT: PREVIEW_PORT,
      DATABASE_URL: getDatabaseUrl(),
      DEV_DATA_DIRECTORY: `${__dirname}/.dev/e2e-server`,
    },
  },
});
