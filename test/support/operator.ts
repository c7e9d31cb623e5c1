import { spawnSync } from 'node:child_process';

/** Runs `npm run branch:create` as an operator would. `code` is its last line. */
export function runBranchCreate(timezone) {
  const command = `run branch:create -- --name Lakeside --timezone ${timezone} --open 08:00 --late-after 09:00 --manager`;
  const result = spawnSync('npm', [...command.split(' '), 'Eunji Han'], {
    encoding: 'utf8',
    env: process.env,
  });
  return { ...result, code: result.stdout.trim().split('\n').at(-1) };
}
