import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './dev/scripts/chromiumOptions';
import { PHONE_PAGE_OPTIONS } from './dev/scripts/webBuild';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  globalSetup: './dev/scripts/webBuild.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_PAGE_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_OPTIONS,
  },
});
