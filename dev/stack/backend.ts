import { context } from 'esbuild';
import { copyFileSync, mkdirSync } from 'node:fs';
import { functionsBuild } from '../../scripts/functions-build';
import { PORTS } from '../addresses';
import { startStandIns } from '../stand-ins/server';
import { startEmulators } from './emulators';
import { onExit } from './lifetime';
import { requireFreePort, requireProgram } from './prerequisites';

/** Builds the functions, and starts the emulators and the stand-ins. */
export async function startBackend({
  entry = 'dev/functions/index.ts',
  watch = false,
} = {}) {
  requireProgram(
    ['firebase'],
    'Install the Firebase CLI: npm install -g firebase-tools@14',
  );
  requireProgram(
    ['java'],
    'Install Java 17 or later, which the Firestore emulator runs on.',
  );
  for (const service of Object.keys(PORTS)) {
    await requireFreePort(service as keyof typeof PORTS);
  }

  mkdirSync('build/functions', { recursive: true });
  copyFileSync('functions/package.json', 'build/functions/package.json');
  const bundler = await context(functionsBuild(entry, 'build/functions'));
  onExit(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) {
    await bundler.watch();
  }

  const standIns = await startStandIns(PORTS.desk);
  onExit(standIns.stop);
  await startEmulators();
  return standIns;
}
