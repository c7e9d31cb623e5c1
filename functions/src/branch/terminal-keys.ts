import { timingSafeEqual } from 'node:crypto';
import { randomSecret, sha256 } from '../common/ids';
import { doc, readAll } from '../common/store';

// A key names its branch and terminal, so that one round trip fetches both.
const KEY = /^Bearer (([a-z\d]{20})\.([a-z\d]{20})\.[a-f\d]{48})$/i;

export function newTerminalKey(branchId: string, terminalId: string) {
  const key = `${branchId}.${terminalId}.${randomSecret()}`;
  return { key, keyHash: sha256(key) };
}

/** The enabled terminal that an Authorization header belongs to, with its branch. */
export async function identifyTerminal(authorization = '') {
  const [, key, branchId, terminalId] = KEY.exec(authorization) ?? [];
  if (!key || !branchId || !terminalId) {
    return null;
  }
  const [terminal, branch] = await readAll([
    doc('terminals', terminalId),
    doc('branches', branchId),
  ]);
  return branch &&
    terminal?.enabled &&
    timingSafeEqual(Buffer.from(terminal.keyHash), Buffer.from(sha256(key)))
    ? { terminal, branch }
    : null;
}
