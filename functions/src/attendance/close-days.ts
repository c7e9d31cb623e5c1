import { chunk } from 'es-toolkit';
import { closingMark, frameOf, isClosedOn } from '../../../domain/branch/hours';
import {
  isEnrolledOn,
  type Branch,
  type Student,
} from '../../../domain/branch/model';
import { addDays, type IsoDate } from '../../../domain/common/calendar';
import { branchOf, enrolledAt } from '../branch/lookups';
import type { Context } from '../common/context';
import { eachDespiteFailures } from '../common/each';
import { collection, doc, list, patch, transact } from '../common/store';
import { openDayBook } from './day-book';

const STUDENTS_A_TRANSACTION = 50;

const closeTogether = (
  branch: Branch,
  date: IsoDate,
  students: Student[],
  now: number,
) =>
  transact(async tx => {
    const days = students.map(({ id }) => ({ studentId: id, date }));
    const book = await openDayBook(tx, branch, days, now);
    days
      .filter(day => book.stored(day) || !isClosedOn(branch, date))
      .forEach(day => book.rebuild(day));
  });

/** Closes one date, and says whether it reached every student. */
async function closeDate(
  branch: Branch,
  date: IsoDate,
  roster: Student[],
  now: number,
) {
  const students = roster.filter(student => isEnrolledOn(student, date));
  const failedGroups = await eachDespiteFailures(
    'Closing a group',
    chunk(students, STUDENTS_A_TRANSACTION),
    group => closeTogether(branch, date, group, now),
  );
  const failed = await eachDespiteFailures(
    "Closing a student's day",
    failedGroups.flat(),
    student => closeTogether(branch, date, [student], now),
  );
  return failed.length === 0;
}

const markClosed = (branchId: string, date: IsoDate) =>
  transact(async tx => {
    const branch = await branchOf({ branchId }, tx);
    // The mark never passes an unfinished date, so the next run returns to it.
    if (addDays(branch.closedThrough, 1) === date) {
      patch(tx, doc('branches', branchId), closingMark(branch, date));
    }
  });

async function closeBranch(branch: Branch, now: number) {
  const roster = await list(enrolledAt(branch.id));
  for (
    let date = addDays(branch.closedThrough, 1);
    frameOf(branch, date).closesAt <= now;
    date = addDays(date, 1)
  ) {
    if (await closeDate(branch, date, roster, now)) {
      await markClosed(branch.id, date);
    }
  }
}

/** Ends the sessions left open at closing, and marks who never came. */
export async function closeDays({ now }: Context) {
  const due = await list(
    collection('branches').where('nextClosingAt', '<=', new Date(now)),
  );
  await eachDespiteFailures('Closing a branch', due, branch =>
    closeBranch(branch, now),
  );
}
