import type { Query } from 'firebase-admin/firestore';
import type { CollectionName } from '../../../domain/collections';
import type { ChoreOf } from '../../../domain/common/chore';
import { eachOrFail } from '../common/each';
import { collection, deleteAll } from '../common/store';

/** Erases a student's attendance at one branch, whose payments stay without the name. An earlier branch keeps its own records. */
export async function eraseRecords({
  studentId,
  branchId,
}: ChoreOf<'eraseRecords'>) {
  const about = <N extends CollectionName>(name: N) =>
    collection(name).where('studentId', '==', studentId);
  const updateAll = async (query: Query<object>, change: object) =>
    eachOrFail('Erasing', (await query.select().get()).docs, ({ ref }) =>
      ref.update({ ...change }),
    );
  for (const name of [
    'dailyStats',
    'attendanceSessions',
    'terminalEvents',
  ] as const) {
    await deleteAll(about(name).where('branchId', '==', branchId));
  }
  await updateAll(about('mealOrders').where('branchId', '==', branchId), {
    studentName: '',
  });
  await updateAll(about('dailyStats'), { needsLook: false });
}
