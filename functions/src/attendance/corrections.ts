import { pick, uniq } from 'es-toolkit';
import { buildDay } from '../../../domain/attendance/build-day';
import { planCorrection } from '../../../domain/attendance/plan-correction';
import { frameOf } from '../../../domain/branch/hours';
import { isEnrolledOn } from '../../../domain/branch/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { branchOf } from '../branch/lookups';
import type { Handler } from '../common/context';
import { doc, patch, readAll, transact } from '../common/store';
import { openDayBook } from './day-book';

/** Far above real use. It keeps a day within one document. */
const MAX_CORRECTIONS = 100;

export const correctDay: Handler<'correctDay'> = (wish, { caller, now }) =>
  transact(async tx => {
    const day = pick(wish, ['studentId', 'date']);
    const branch = await branchOf(caller);
    const book = await openDayBook(tx, branch, [day], now);
    const [student, stored] = [book.student(day.studentId), book.stored(day)];
    // A branch can still settle its own days of a student who has left it.
    refuseUnless(
      student && (stored ?? student).branchId === branch.id,
      'notFound',
    );
    refuseUnless(stored || isEnrolledOn(student, day.date), 'notEnrolledThen', {
      date: day.date,
    });
    const { taps = [], corrections = [] } = stored ?? {};
    refuseUnless(corrections.length < MAX_CORRECTIONS, 'overLimit', {
      limit: MAX_CORRECTIONS,
    });
    const current = buildDay(
      { frame: frameOf(branch, day.date), taps, corrections },
      now,
    ).day;
    const correction = {
      ...planCorrection(wish, current, branch, now),
      kind: wish.kind,
      reason: wish.reason,
      authorId: caller.id,
      authorName: caller.name,
      at: now,
    };
    book.rebuild(day, { corrections: [correction] });
  });

/** Takes held events off the teachers' list. They stay stored, and uncounted. */
export const dismissHeldEvents: Handler<'dismissHeldEvents'> = (
  { eventIds },
  { caller },
) =>
  transact(async tx => {
    for (const event of await readAll(
      uniq(eventIds).map(id => doc('terminalEvents', id)),
      tx,
    )) {
      refuseUnless(event?.branchId === caller.branchId, 'notFound');
      patch(tx, doc('terminalEvents', event.id), { needsLook: false });
    }
  });
