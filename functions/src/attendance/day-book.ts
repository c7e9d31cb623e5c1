import { isEqual, pick, sortBy, uniqBy } from 'es-toolkit';
import { buildDay } from '../../../domain/attendance/build-day';
import {
  dailyStatId,
  type Correction,
  type DailyStat,
  type LiveStatus,
  type Tap,
} from '../../../domain/attendance/model';
import { tapKey } from '../../../domain/attendance/replay';
import { branchDateAt, frameOf } from '../../../domain/branch/hours';
import type { Branch, Student } from '../../../domain/branch/model';
import type { IsoDate } from '../../../domain/common/calendar';
import { createShelf } from '../common/shelf';
import { doc, patch, type Transaction } from '../common/store';

export interface StudentDay {
  studentId: string;
  date: IsoDate;
}

function writeSessions(
  tx: Transaction,
  stat: DailyStat,
  before: DailyStat | undefined,
) {
  const { studentId, branchId, date, sessions } = stat;
  const stored = before?.sessions ?? [];
  for (
    let index = 0;
    index < Math.max(sessions.length, stored.length);
    index++
  ) {
    const ref = doc('attendanceSessions', `${stat.id}_${index}`);
    const session = sessions[index];
    if (!session) {
      tx.delete(ref);
    } else if (!isEqual(session, stored[index])) {
      tx.set(ref, { ...session, id: ref.id, studentId, branchId, date });
    }
  }
}

export const liveStatusOf = (stat: DailyStat): LiveStatus =>
  pick(stat, [
    'date',
    'frame',
    'sessions',
    'attendance',
    'doubts',
    'corrected',
  ]);

function writeLiveStatus(
  tx: Transaction,
  student: Student,
  stat: DailyStat,
  today: IsoDate,
) {
  const shownDate = student.live?.date ?? '';
  const isLive =
    stat.date === shownDate ||
    (stat.date > shownDate && stat.date >= today && stat.sessions.length > 0);
  const status = {
    hasAttended: student.hasAttended || stat.sessions.length > 0,
    live: isLive ? liveStatusOf(stat) : student.live,
  };
  if (!isEqual(status, pick(student, ['hasAttended', 'live']))) {
    Object.assign(student, status);
    patch(tx, doc('students', student.id), status);
  }
}

const statDoc = ({ studentId, date }: StudentDay) =>
  doc('dailyStats', dailyStatId(studentId, date));

export const dayDocs = (day: StudentDay) => [
  doc('students', day.studentId),
  statDoc(day),
];

/**
 * Reads some student-days inside a transaction, for rebuilding. This is the
 * one place that writes a day's stat, its sessions and the live status.
 */
export async function openDayBook(
  tx: Transaction,
  branch: Branch,
  days: StudentDay[],
  now: number,
  shelf = createShelf(tx),
) {
  await shelf.fetch(days.flatMap(dayDocs));
  const today = branchDateAt(branch, now);

  const student = (studentId: string) => shelf.get(doc('students', studentId));
  const stored = (day: StudentDay) => shelf.get(statDoc(day));

  /** Rebuilds a day with what is added to it, and gives each tap's outcome. */
  function rebuild(
    day: StudentDay,
    added: { taps?: Tap[]; corrections?: Correction[] } = {},
  ) {
    const { studentId, date } = day;
    const before = stored(day);
    const owner = student(studentId)!;
    const sources = {
      frame: frameOf(branch, date),
      taps: sortBy(
        uniqBy([...(before?.taps ?? []), ...(added.taps ?? [])], tapKey),
        ['at', 'direction'],
      ),
      corrections: [
        ...(before?.corrections ?? []),
        ...(added.corrections ?? []),
      ],
    };
    // A request that began just before closing must not reopen a day that the job has since closed.
    const wasClosed =
      before?.attendance === 'absent' ||
      before?.sessions.at(-1)?.status === 'autoClosed';
    const built = buildDay(
      sources,
      wasClosed ? Math.max(now, sources.frame.closesAt) : now,
    );
    const stat: DailyStat = {
      id: dailyStatId(studentId, date),
      studentId,
      studentName: owner.name,
      branchId: branch.id,
      date,
      ...sources,
      ...built.day,
    };
    if (!isEqual(stat, before)) {
      tx.set(doc('dailyStats', stat.id), stat);
      writeSessions(tx, stat, before);
      if (owner.branchId === branch.id) {
        writeLiveStatus(tx, owner, stat, today);
      }
    }
    return built.outcomes;
  }

  return { student, stored, rebuild };
}
