import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testIgnore: 'convergence/**',
  // Each captured state adds several seconds to its test.
  timeout: 600_000,
  metadata: {
    screenshotDirectory: process.env.SCREENSHOT_DIRECTORY ?? `${__dirname}/.dev/screenshots`,
  },
});
