import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ID } from '../addresses';
import { NO_CLOUD } from './environment';
import { end, onExit } from './lifetime';
import { SetupError } from './prerequisites';

export const EMULATOR_LOG = 'build/emulators.log';

export async function startEmulators() {
  const log = openSync(EMULATOR_LOG, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      'firebase.dev.json',
    ],
    {
      // In a group of its own it gets one interrupt, ours. A second would make it quit and leave Java running.
      detached: true,
      stdio: ['ignore', log, log],
      env: {
        ...process.env,
        ...NO_CLOUD,
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
  );
  const exited = once(cli, 'exit');
  exited.then(() =>
    end(1, new SetupError(`The emulators stopped. ${EMULATOR_LOG} says why.`)),
  );
  onExit(() => cli.kill('SIGINT') && exited);

  const output = () => readFileSync(EMULATOR_LOG, 'utf8');
  while (!output().includes('All emulators ready')) {
    await sleep(200);
  }
  if (output().includes('Failed to load function definition')) {
    throw new SetupError(
      `The functions did not load. ${EMULATOR_LOG} says why.`,
    );
  }
}
