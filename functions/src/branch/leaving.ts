import { branchDateAt, frameOf } from '../../../domain/branch/hours';
import {
  isEnrolledOn,
  type Person,
  type Student,
} from '../../../domain/branch/model';
import { addDays, datesIn, monthOf } from '../../../domain/common/calendar';
import type { ChoreOf } from '../../../domain/common/chore';
import { openDayBook } from '../attendance/day-book';
import type { Context } from '../common/context';
import { collection, list, type Transaction } from '../common/store';
import { cancelMeals } from '../meals/orders';
import { cancelRequestsOf } from '../mentoring/lapses';
import { branchOf } from './lookups';
import { freeSeat } from './seats';

/**
 * Reads what a student leaves behind. Gives a function that frees the seat, ends
 * an open session, and closes the days that the closing job will no longer reach.
 */
export async function openLeaving(
  tx: Transaction,
  student: Student,
  by: Person,
  now: number,
) {
  const branch = await branchOf(student, tx);
  const days = datesIn({
    from: addDays(branch.closedThrough, 1),
    to: branchDateAt(branch, now),
  })
    .filter(date => isEnrolledOn(student, date))
    .map(date => ({ studentId: student.id, date }));
  const book = await openDayBook(tx, branch, days, now);
  return () => {
    freeSeat(tx, student);
    for (const day of days) {
      const { closed, closesAt } = frameOf(branch, day.date);
      if (now < closesAt) {
        // Noted with no session open too, since a terminal may yet upload one.
        book.rebuild(day, {
          corrections: [
            {
              kind: 'leave',
              before: null,
              after: null,
              settles: [],
              reason: '',
              authorId: by.id,
              authorName: by.name,
              at: now,
            },
          ],
        });
      } else if (book.stored(day) || !closed) {
        book.rebuild(day);
      }
    }
  };
}

/** Refunds the meals and cancels the requests that a student can no longer use at a branch. */
export async function releaseStudent(
  { studentId, branchId, mealsFrom, sessionsFromAt }: ChoreOf<'releaseStudent'>,
  context: Context,
) {
  const orders = await list(
    collection('mealOrders')
      .where('studentId', '==', studentId)
      .where('month', '>=', monthOf(mealsFrom)),
  );
  for (const { id, heldDates } of orders.filter(
    order => order.branchId === branchId,
  )) {
    await cancelMeals(
      id,
      heldDates.filter(date => date >= mealsFrom),
      { cause: 'left' },
      context,
    );
  }
  await cancelRequestsOf(
    studentId,
    context.now,
    request =>
      request.branchId === branchId &&
      (request.confirmedAt ?? Infinity) >= sessionsFromAt,
  );
}
