import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env['CI']),
  workers: 1,
  // A test that passes only on a second try has found a fault, in the app or in itself.
  retries: 0,
  // Generous, so that a loaded machine is slow and not red.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000 },
});
