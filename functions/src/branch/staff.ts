import { isJoined, type User } from '../../../domain/auth/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { cancelInvitations, unusedInvitations } from '../auth/invitations';
import type { Afterwards } from '../common/afterwards';
import {
  collection,
  doc,
  list,
  patch,
  type Transaction,
} from '../common/store';
import { branchOf } from './lookups';

export async function checkNotLastManager(
  tx: Transaction,
  { id, branchId, manager }: User,
) {
  const managers = await list(
    collection('users')
      .where('branchId', '==', branchId)
      .where('manager', '==', true),
    tx,
  );
  refuseUnless(
    !manager || managers.some(other => other.id !== id && isJoined(other)),
    'lastManager',
  );
}

/** Takes a teacher off the branch's staff, with their homerooms, unused codes and sessions. */
export async function leaveStaff(
  tx: Transaction,
  afterwards: Afterwards,
  teacher: User,
) {
  const [branch, pupils, invitations] = await Promise.all([
    branchOf(teacher, tx),
    list(
      collection('students').where('homeroomTeacherId', '==', teacher.id),
      tx,
    ),
    unusedInvitations('issuedBy', teacher.id, tx),
    checkNotLastManager(tx, teacher),
  ]);
  patch(tx, doc('branches', branch.id), {
    teachers: branch.teachers.filter(({ id }) => id !== teacher.id),
  });
  pupils.forEach(({ id }) =>
    patch(tx, doc('students', id), { homeroomTeacherId: null }),
  );
  cancelInvitations(tx, invitations);
  afterwards({
    kind: 'releaseTeacher',
    userId: teacher.id,
    branchId: branch.id,
  });
}
