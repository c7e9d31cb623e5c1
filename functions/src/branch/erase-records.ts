import type { ChoreOf } from '../../../domain/common/chore';
import { eachOrFail } from '../common/failures';
import { collection, deleteAll } from '../common/store';

/** Erases a student's attendance at one branch. Payments, and earlier branches' days, stay without the name. */
export async function eraseRecords({
  studentId,
  branchId,
}: ChoreOf<'eraseRecords'>) {
  for (const name of [
    'dailyStats',
    'attendanceSessions',
    'terminalEvents',
  ] as const) {
    await deleteAll(
      collection(name)
        .where('studentId', '==', studentId)
        .where('branchId', '==', branchId),
    );
  }
  for (const [name, change] of [
    ['mealOrders', {}],
    ['dailyStats', { needsLook: false }],
  ] as const) {
    const { docs } = await collection(name)
      .where('studentId', '==', studentId)
      .select()
      .get();
    await eachOrFail('Erasing a name', docs, ({ ref }) =>
      ref.update({ ...change, studentName: '' }),
    );
  }
}
