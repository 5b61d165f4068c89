import { defineConfig } from '@playwright/test';

import { findChromium, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, actionTimeout: 30_000, launchOptions: { executablePath: findChromium() } },
});
