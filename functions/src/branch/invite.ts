import type { Contact } from '../../../domain/auth/model';
import { contactFrom } from '../auth/contact';
import {
  cancelInvitations,
  issueInvitation,
  sendInvitation,
  type Invitee,
} from '../auth/invitations';
import type { Handler, MemberContext } from '../common/context';
import { collection, list, newId, transact } from '../common/store';
import { branchOf, studentOf } from './lookups';

/** Inviting the same person again cancels their earlier code. */
async function invite(
  person: Omit<Invitee, 'branchId' | 'memberId'>,
  { caller, now, providers }: MemberContext,
) {
  const invitee = {
    ...person,
    ...contactFrom(person),
    branchId: caller.branchId,
    memberId: newId(),
  };
  const branch = await branchOf(caller);
  const earlier = collection('invitations')
    .where('branchId', '==', branch.id)
    .where('studentId', '==', person.studentId)
    .where('role', '==', person.role)
    .where('name', '==', person.name)
    .where('usedBy', '==', null);
  const invitation = await transact(async tx => {
    if (person.studentId) {
      await studentOf(caller, person.studentId, tx);
    }
    // A child's parents have different names, but two teachers may share one.
    const isSame = ({ email, phone }: Contact) =>
      person.studentId !== null ||
      (email === invitee.email && phone === invitee.phone);
    cancelInvitations(tx, (await list(earlier, tx)).filter(isSame));
    return issueInvitation(tx, invitee, caller, now);
  });
  return sendInvitation(invitation, branch.name, providers);
}

export const inviteParent: Handler<'inviteParent'> = (parent, context) =>
  invite({ ...parent, role: 'parent' }, context);

export const inviteTeacher: Handler<'inviteTeacher'> = (teacher, context) =>
  invite({ ...teacher, role: 'teacher', studentId: null }, context);
