import { createHash, randomBytes, randomInt } from 'node:crypto';

export const sha256 = (text: string) =>
  createHash('sha256').update(text).digest('hex');

/** A document id made from content, so that the same thing is stored once. */
export const idFrom = (...parts: (string | number)[]) =>
  sha256(JSON.stringify(parts)).slice(0, 28);

export const randomSecret = () => randomBytes(24).toString('hex');

export const randomCode = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
