import { createHash } from 'node:crypto';

/** Numbers from 0 up to 1 that are the same on every run. */
export function randomSource(seed: string) {
  let drawn = 0;
  return () =>
    createHash('sha256').update(`${seed} ${drawn++}`).digest().readUInt32BE() /
    2 ** 32;
}
