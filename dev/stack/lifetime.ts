import { SetupError } from './prerequisites';

type Stop = () => unknown;

const stops: Stop[] = [];

/** Registers something to stop when the command ends, however it ends. */
export const onExit = (stop: Stop) => stops.unshift(stop);

let ending = false;

export async function end(code: number, error?: unknown) {
  if (ending) {
    return;
  }
  ending = true;
  if (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  await Promise.allSettled(stops.map(async stop => stop()));
  process.exit(code);
}

/** Runs a command that starts other processes, and leaves none of them behind. */
export function runCommand(command: () => Promise<number>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => end(130));
  }
  process.on('uncaughtException', error => end(1, error));
  command().then(end, error => end(1, error));
}
