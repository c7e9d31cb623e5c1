import { MINUTE } from '../../domain/common/calendar';
import type { Chore, ChoreOf, Task } from '../../domain/common/chore';
import { dropSignIn, eraseContent } from './auth/erase';
import { eraseRecords } from './branch/erase-records';
import { releaseStudent } from './branch/leaving';
import { moveStudent } from './branch/move-student';
import type { Afterwards } from './common/afterwards';
import type { Context } from './common/context';
import { eachDespiteFailures } from './common/each';
import {
  doc,
  listDue,
  newId,
  transact,
  type Transaction,
} from './common/store';
import { refundDates } from './meals/refund-dates';
import { releaseClosedTimes, releaseTeacher } from './mentoring/lapses';

/** Each is safe to run again, whole, after stopping anywhere. */
const WORK: {
  [Kind in Task['kind']]: (
    chore: ChoreOf<Kind>,
    context: Context,
  ) => Promise<void>;
} = {
  refundDates,
  releaseTeacher,
  dropSignIn,
  eraseContent,
  releaseClosedTimes,
  releaseStudent,
  moveStudent,
  eraseRecords,
};

/** Longer than a request may run, so that the job leaves a fresh chore to its own request. */
const HEAD_START = 2 * MINUTE;

async function doChores(chores: Chore[], context: Context) {
  await eachDespiteFailures('A chore', chores, async chore => {
    await WORK[chore.kind](chore as never, context);
    await doc('chores', chore.id).delete();
  });
}

/** A transaction whose consequences are too many, or too slow, to be part of it. */
export async function transactWithChores(
  context: Context,
  work: (tx: Transaction, afterwards: Afterwards) => Promise<void>,
) {
  const { now } = context;
  const urgent = await transact(async tx => {
    const chores: Chore[] = [];
    await work(tx, (task, at) => {
      const chore = {
        ...task,
        id: newId(),

        dueAt: at ?? now + HEAD_START,
      };
      tx.create(doc('chores', chore.id), chore);
      if (at === undefined) {
        chores.push(chore);
      }
    });
    return chores;
  });
  await doChores(urgent, context);
}

export const finishChores = async (context: Context) =>
  doChores(await listDue('chores', context.now), context);
