import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

/** Gives a command's output. What it writes to stderr shows only if it fails. */
export const run = (
  program: string,
  args: string[],
  options?: { cwd: string; env?: NodeJS.ProcessEnv },
) =>
  execFileSync(program, args, {
    ...options,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const sizeOf = (file: string) =>
  `${(statSync(file).size / 1e6).toFixed(1)} MB`;

export function checkShippable(name: string, sources: string[]) {
  const unshippable = sources
    .map(source => source.replace(process.cwd(), '').replace(/^\//, ''))
    .filter(source => /^(dev|test)\//.test(source));
  if (unshippable.length > 0) {
    throw new Error(`The ${name} bundle holds ${unshippable.join(', ')}`);
  }
}
