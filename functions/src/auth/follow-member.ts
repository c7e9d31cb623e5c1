import { recountRoomsOf } from '../chat/recount';
import { doc, read } from '../common/store';
import type { Trigger } from '../common/trigger';
import { setClaims } from './accounts';

/** A member's claims follow their home branch, and their rooms close and open with their links. */
export const followMember: Trigger<'users'> = async ({ before, after }) => {
  if (!before) {
    return;
  }
  const moved =
    after?.branchId !== before.branchId &&
    (await read(doc('users', before.id)));
  await Promise.all([moved && setClaims(moved), recountRoomsOf(before.id)]);
};
