import { timingSafeEqual } from 'node:crypto';
import type { Terminal } from '../../../domain/branch/model';
import { randomSecret, sha256 } from '../common/ids';

// A key names its branch and terminal, so that both are fetched with no search.
const KEY = /^Bearer (([a-z\d]{20})\.([a-z\d]{20})\.[a-f\d]{48})$/i;

export function newTerminalKey(branchId: string, terminalId: string) {
  const key = `${branchId}.${terminalId}.${randomSecret()}`;
  return { key, keyHash: sha256(key) };
}

/** Who an Authorization header claims to be. `opens` says whether that is so. */
export function claimOf(authorization = '') {
  const [, key, branchId, terminalId] = KEY.exec(authorization) ?? [];
  if (!key || !branchId || !terminalId) {
    return null;
  }
  const opens = ({ enabled, keyHash }: Terminal) =>
    enabled && timingSafeEqual(Buffer.from(keyHash), Buffer.from(sha256(key)));
  return { branchId, terminalId, opens };
}
