import { compact, pick } from 'es-toolkit';
import type { User } from '../../../domain/auth/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { contactFrom } from '../auth/contact';
import {
  cancelInvitations,
  issueInvitation,
  sendInvitation,
  unusedInvitations,
} from '../auth/invitations';
import type { Handler } from '../common/context';
import { doc, patch, read, transact, type Transaction } from '../common/store';
import { branchOf, studentOf } from './lookups';

export const listInvitations: Handler<'listInvitations'> = async (
  { studentId },
  { caller },
) => {
  const unused = await (studentId
    ? unusedInvitations('studentId', studentId)
    : unusedInvitations('branchId', caller.branchId));
  return unused
    .filter(({ branchId }) => branchId === caller.branchId)
    .map(invitation => ({
      ...pick(invitation, [
        'memberId',
        'role',
        'name',
        'studentId',
        'issuedByName',
        'expiresAt',
        'delivery',
        'email',
        'phone',
      ]),
      code: invitation.issuedBy === caller.id ? invitation.code : null,
    }));
};

/** A member's unused codes at the caller's branch. A teacher's are for managers to handle. */
async function codesOf(memberId: string, caller: User, tx: Transaction) {
  const invitations = (
    await unusedInvitations('memberId', memberId, tx)
  ).filter(({ branchId }) => branchId === caller.branchId);
  refuseUnless(
    caller.manager || invitations.every(({ role }) => role !== 'teacher'),
    'forbidden',
  );
  return invitations;
}

export const cancelInvitation: Handler<'cancelInvitation'> = (
  { memberId },
  { caller },
) =>
  transact(async tx => {
    const invitations = await codesOf(memberId, caller, tx);
    refuseUnless(invitations.length > 0, 'notFound');
    cancelInvitations(tx, invitations);
    compact(invitations.map(({ studentId }) => studentId)).forEach(id =>
      patch(tx, doc('students', id), { familyEdited: true }),
    );
  });

export const resendInvitation: Handler<'resendInvitation'> = async (
  { memberId, ...typed },
  { caller, now, providers },
) => {
  const contact = contactFrom(typed);
  const invitation = await transact(async tx => {
    const [earlier, user] = await Promise.all([
      codesOf(memberId, caller, tx),
      read(doc('users', memberId), tx),
    ]);
    // Only a student exists before joining, and so can be invited with no earlier code.
    const { role, name, studentId } =
      earlier[0] ??
      ({
        role: 'student',
        name: (await studentOf(caller, memberId, tx)).name,
        studentId: memberId,
      } as const);
    refuseUnless(!user?.login, 'alreadyJoined');
    if (user) {
      patch(tx, doc('users', memberId), contact);
    }
    cancelInvitations(tx, earlier);
    return issueInvitation(
      tx,
      {
        role,
        name,
        studentId,
        memberId,
        branchId: caller.branchId,
        ...contact,
      },
      caller,
      now,
    );
  });
  return sendInvitation(invitation, (await branchOf(caller)).name, providers);
};
