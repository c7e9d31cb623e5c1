import type { User } from '../../../domain/auth/model';
import { branchDateAt, dayStartsAt } from '../../../domain/branch/hours';
import type { Branch } from '../../../domain/branch/model';
import { addDays } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import { transactWithChores } from '../chores';
import type { Handler } from '../common/context';
import { collection, doc, list, patch } from '../common/store';
import { chooseBadge, giveBadge, isHeld, readBadge, takeBadge } from './badges';
import { branchOf, studentOf } from './lookups';

/** Only the new branch can undo a transfer, so it must have staff. */
const canReceive = ({ id, teachers }: Branch, manager: User) =>
  id !== manager.branchId && teachers.length > 0;

export const listBranches: Handler<'listBranches'> = async (_, { caller }) =>
  (await list(collection('branches')))
    .filter(branch => canReceive(branch, caller))
    .map(({ id, name }) => ({ id, name }));

/** Badges change hands at the day's start by their stored times, so no tap depends on when the move is completed. */
export const transferStudent: Handler<'transferStudent'> = (
  { studentId, branchId },
  context,
) =>
  transactWithChores(context, async (tx, afterwards) => {
    const { caller, now } = context;
    const student = await studentOf(caller, studentId, tx);
    refuseUnless(!student.transfer, 'transferPending');
    const [from, to, old, same] = await Promise.all([
      branchOf(caller),
      branchOf({ branchId }),
      readBadge(tx, caller.branchId, student.badge),
      readBadge(tx, branchId, student.badge),
    ]);
    refuseUnless(canReceive(to, caller), 'invalid', { field: 'branchId' });
    const badge = isHeld(same) ? await chooseBadge(tx, branchId, null) : same;
    const on = addDays(
      [from, to].map(branch => branchDateAt(branch, now)).sort()[1]!,
      1,
    );
    const leavesAt = dayStartsAt(from, on);
    takeBadge(tx, old, studentId, leavesAt);
    giveBadge(tx, badge, studentId, dayStartsAt(to, on));
    patch(tx, doc('students', studentId), {
      transfer: { branchId, branchName: to.name, on, badge: badge.badge },
    });
    afterwards({
      kind: 'releaseStudent',
      studentId,
      branchId: from.id,
      mealsFrom: on,
      sessionsFromAt: leavesAt,
    });
    afterwards({ kind: 'moveStudent', studentId }, leavesAt);
  });
