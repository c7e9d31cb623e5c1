import { difference } from 'es-toolkit';
import { branchDateAt, dayStartsAt } from '../../../domain/branch/hours';
import {
  isEnrolledOn,
  type Badge,
  type Student,
} from '../../../domain/branch/model';
import { wholeSeconds } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import { countHeldEvents } from '../attendance/record-events';
import type { Handler } from '../common/context';
import { doc, patch, transact, type Transaction } from '../common/store';
import { giveBadge, readBadge, takeBadge } from './badges';
import { checkHomeroom } from './enroll';
import { branchOf, readOwn, studentOf } from './lookups';
import { freeSeat, giveSeat, readSeat } from './seats';

function swapBadge(
  tx: Transaction,
  student: Student,
  [old, next]: Badge[],
  since: number,
  now: number,
) {
  refuseUnless(!student.transfer, 'transferPending', { field: 'badge' });
  takeBadge(tx, old!, student.id, now);
  giveBadge(tx, next!, student.id, since);
  patch(tx, doc('students', student.id), { badge: next!.badge });
}

const readBadges = (
  tx: Transaction,
  { branchId, badge }: Student,
  next: string,
) => Promise.all([badge, next].map(one => readBadge(tx, branchId, one)));

export const saveStudent: Handler<'saveStudent'> = async (
  { studentId, name, badge, seat, homeroomTeacherId },
  { caller, now },
) => {
  const branch = await branchOf(caller);
  checkHomeroom(branch, homeroomTeacherId);
  await transact(async tx => {
    const student = await studentOf(caller, studentId, tx);
    const [badges, place] = await Promise.all([
      readBadges(tx, student, badge),
      seat ? readSeat(tx, branch.id, seat) : null,
    ]);
    if (badge !== student.badge) {
      swapBadge(
        tx,
        student,
        badges,
        Math.max(wholeSeconds(now), dayStartsAt(branch, student.enrolledOn)),
        now,
      );
    }
    if (seat !== student.seat) {
      freeSeat(tx, student);
      if (place) {
        giveSeat(tx, place, studentId);
      }
    }
    patch(tx, doc('students', studentId), { name, seat, homeroomTeacherId });
    patch(tx, doc('users', studentId), { name });
  });
};

/** Gives a held event's badge to a student, and counts its events from that one on. */
export const assignHeldBadge: Handler<'assignHeldBadge'> = async (
  { studentId, eventId },
  { caller, now },
) => {
  const [branch, event] = await Promise.all([
    branchOf(caller),
    readOwn(caller, doc('terminalEvents', eventId)),
  ]);
  await transact(async tx => {
    const student = await studentOf(caller, studentId, tx);
    const badges = await readBadges(tx, student, event.badge);
    // If the student was given this badge after the event, their time with it is moved back.
    const holders = badges[1]!.holders.filter(
      holder => holder.studentId !== studentId || holder.endsAt !== null,
    );
    const date = branchDateAt(branch, event.at);
    refuseUnless(
      event.held && holders.every(({ endsAt }) => (endsAt ?? 0) <= event.at),
      'badgeWasOthers',
      { badge: event.badge },
    );
    refuseUnless(isEnrolledOn(student, date), 'notEnrolledThen', { date });
    swapBadge(
      tx,
      student,
      [badges[0]!, { ...badges[1]!, holders }],
      Math.min(
        event.at,
        now,
        ...difference(badges[1]!.holders, holders).map(
          ({ startsAt }) => startsAt,
        ),
      ),
      now,
    );
  });
  await countHeldEvents(branch, [event.badge], now);
};
