import type { User } from '../../../domain/auth/model';
import type { Afterwards } from '../common/afterwards';
import { doc, patch, type Transaction } from '../common/store';
import { epochSeconds, loginDoc } from './accounts';

/** Takes a member's sign-in away, and frees its ID or e-mail. */
export function endSignIn(
  tx: Transaction,
  afterwards: Afterwards,
  { id, login }: User,
  now: number,
) {
  if (login) {
    tx.delete(loginDoc(login));
  }
  patch(tx, doc('users', id), { login: null, validSince: epochSeconds(now) });
  afterwards({ kind: 'dropSignIn', userId: id });
}
