import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env['CI']),
  workers: 1,
  // A journey that passes only on a later try is listed as flaky.
  retries: process.env['CI'] ? 2 : 0,
  // Generous, so that a loaded machine is slow and not red.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000 },
});
