import { defineConfig } from '@playwright/test';
import { LAUNCH } from '../support/chromium';

// This one has a time limit, so it has the emulators to itself.
const TIMED = /check 3:/;

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  reporter: 'list',
  workers: 2,
  projects: [
    { name: 'timed', grep: TIMED },
    { name: 'rest', grepInvert: TIMED, dependencies: ['timed'] },
  ],
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: LAUNCH, actionTimeout: 20_000 },
});
