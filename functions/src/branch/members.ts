import { compact } from 'es-toolkit';
import { branchDateAt } from '../../../domain/branch/hours';
import { addDays } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import { endSignIn } from '../auth/end-sign-in';
import { transactWithChores } from '../chores';
import type { Afterwards } from '../common/afterwards';
import type { Handler, MemberContext } from '../common/context';
import {
  doc,
  patch,
  readExisting,
  transact,
  type Transaction,
} from '../common/store';
import { readBadge, takeBadge } from './badges';
import { openFamily, unlink } from './family';
import { openLeaving } from './leaving';
import { branchOf, readOwn, studentOf } from './lookups';
import { checkNotLastManager, leaveStaff } from './staff';

export const setManager: Handler<'setManager'> = (
  { memberId, manager },
  { caller },
) =>
  transact(async tx => {
    const teacher = await readOwn(caller, doc('users', memberId), tx);
    refuseUnless(teacher.role === 'teacher' && teacher.active, 'noSuchTeacher');
    if (!manager) {
      await checkNotLastManager(tx, teacher);
    }
    patch(tx, doc('users', memberId), { manager });
  });

export const unlinkParent: Handler<'unlinkParent'> = (
  { parentId, studentId },
  { caller },
) =>
  transact(async tx => {
    await unlink(tx, caller, parentId, studentId);
  });

async function endEnrollment(
  tx: Transaction,
  afterwards: Afterwards,
  studentId: string,
  { caller, now }: MemberContext,
) {
  const student = await studentOf(caller, studentId, tx);
  const [branch, leave, updateFamily, ...badges] = await Promise.all([
    branchOf(student),
    openLeaving(tx, student, caller, now),
    openFamily(tx, studentId),
    ...compact([student, student.transfer]).map(({ branchId, badge }) =>
      readBadge(tx, branchId, badge),
    ),
  ]);
  const gone = {
    active: false,
    seat: null,
    homeroomTeacherId: null,
    transfer: null,
  };
  leave();
  updateFamily({ ...student, ...gone });
  badges.forEach(badge => takeBadge(tx, badge, studentId, now));
  patch(tx, doc('students', studentId), gone);
  afterwards({
    kind: 'releaseStudent',
    studentId,
    branchId: branch.id,
    mealsFrom: addDays(branchDateAt(branch, now), 1),
    sessionsFromAt: now,
  });
}

export const removeMember: Handler<'removeMember'> = ({ memberId }, context) =>
  transactWithChores(context, async (tx, afterwards) => {
    const member = await readExisting(doc('users', memberId), tx);
    if (member.role === 'parent') {
      const childrenElsewhere = await unlink(tx, context.caller, memberId);
      if (childrenElsewhere.length > 0) {
        return;
      }
    } else {
      refuseUnless(
        member.active && member.branchId === context.caller.branchId,
        'notFound',
      );
      await (member.role === 'teacher'
        ? leaveStaff(tx, afterwards, member)
        : endEnrollment(tx, afterwards, memberId, context));
    }
    endSignIn(tx, afterwards, member, context.now);
    const { branchId } = context.caller;
    patch(tx, doc('users', memberId), {
      active: false,
      manager: false,
      branchId,
      branchIds: [branchId],
    });
  });

export const eraseMember: Handler<'eraseMember'> = ({ memberId }, context) =>
  transactWithChores(context, async (tx, afterwards) => {
    const { role, active, branchId } = await readOwn(
      context.caller,
      doc('users', memberId),
      tx,
    );
    refuseUnless(!active, 'notRemoved');
    if (role === 'student') {
      const updateFamily = await openFamily(tx, memberId);
      updateFamily(null);
      tx.delete(doc('students', memberId));
      afterwards({ kind: 'eraseRecords', studentId: memberId, branchId });
    }
    tx.delete(doc('users', memberId));
    afterwards({ kind: 'eraseContent', userId: memberId });
  });
