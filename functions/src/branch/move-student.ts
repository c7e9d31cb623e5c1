import { dailyStatId } from '../../../domain/attendance/model';
import { branchDateAt } from '../../../domain/branch/hours';
import type { ChoreOf } from '../../../domain/common/chore';
import { liveStatusOf } from '../attendance/day-book';
import type { Context } from '../common/context';
import { doc, patch, read, transact } from '../common/store';
import { openFamily } from './family';
import { openLeaving } from './leaving';
import { branchOf } from './lookups';

/** Completes a transfer on its first day. */
export const moveStudent = (
  { studentId }: ChoreOf<'moveStudent'>,
  { now }: Context,
) =>
  transact(async tx => {
    const student = await read(doc('students', studentId), tx);
    if (!student?.transfer) {
      return;
    }
    const { branchId, badge, on } = student.transfer;
    const today = branchDateAt(await branchOf({ branchId }), now);
    const [leave, updateFamily, tappedToday] = await Promise.all([
      openLeaving(tx, student, student, now),
      openFamily(tx, studentId),
      read(doc('dailyStats', dailyStatId(studentId, today)), tx),
    ]);
    const arrival = {
      branchId,
      badge,
      enrolledOn: on,
      seat: null,
      homeroomTeacherId: null,
      transfer: null,
      live:
        tappedToday?.branchId === branchId ? liveStatusOf(tappedToday) : null,
    };
    leave();
    updateFamily({ ...student, ...arrival });
    patch(tx, doc('students', studentId), arrival);
    patch(tx, doc('users', studentId), { branchId, branchIds: [branchId] });
  });
