import { defineConfig } from '@playwright/test';
import { LAUNCH } from '../support/chromium';

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: LAUNCH, actionTimeout: 20_000 },
});
