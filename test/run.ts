import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startBackend } from '../dev/stack/backend';
import { serveProductionBuild } from '../dev/stack/browser-app';
import { onExit, runCommand } from '../dev/stack/lifetime';
import { findChromium } from '../dev/stack/prerequisites';

// Runs suites that need the emulators: one that is named, with its arguments, or all.
const SUITES = {
  rules: ['jest', '--config=test/rules/jest.config.js'],
  server: ['jest', '--config=test/server/jest.config.js'],
  e2e: ['playwright', 'test', '--config=test/e2e/playwright.config.ts'],
};

runCommand(async () => {
  const [only, ...extra] = process.argv.slice(2);
  const names = only ? [only] : Object.keys(SUITES);
  if (names.includes('e2e')) {
    findChromium();
  }
  await startBackend();
  for (const name of names) {
    if (name === 'e2e') {
      await serveProductionBuild();
    }
    const [program, ...args] = SUITES[name];
    const runner = spawn(program, [...args, ...extra], { stdio: 'inherit' });
    onExit(() => runner.kill());
    const [code] = await once(runner, 'exit');
    if (code !== 0) {
      return 1;
    }
  }
  return 0;
});
