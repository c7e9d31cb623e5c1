import type { IsoDate } from '../common/calendar';
import type { Attendance, LiveStatus } from './model';
import { sessionsUpTo, totalsOf, type EndedSession } from './totals';

export type Whereabouts = 'in' | 'out' | 'notArrived';

export interface Presence {
  where: Whereabouts;
  sessions: EndedSession[];
  studyMinutes: number;
  arrivedAt: number | null;
  lastInAt: number | null;
  lastOutAt: number | null;
  attendance: Attendance | null;
  noExit: boolean;
  corrected: boolean;
}

const isOpen = (day: LiveStatus) => day.sessions.at(-1)?.status === 'open';

/** True also for a session that the closing job has not reached yet. */
export const lacksExit = (day: LiveStatus, now: number) =>
  day.doubts.some(doubt => doubt.kind === 'noExit') ||
  (isOpen(day) && now >= day.frame.closesAt);

export function whereaboutsOf(
  live: LiveStatus | null,
  today: IsoDate,
  asOf: number,
): Whereabouts {
  if (!live || live.date < today || live.sessions.length === 0) {
    return 'notArrived';
  }
  return isOpen(live) && asOf < live.frame.closesAt ? 'in' : 'out';
}

/** Where a student is today, going by a status that was known to be true at `asOf`. */
export function presenceOf(
  live: LiveStatus | null,
  today: IsoDate,
  asOf: number,
): Presence {
  const where = whereaboutsOf(live, today, asOf);
  const day = live && live.date >= today ? live : null;
  const sessions = day ? sessionsUpTo(day, asOf) : [];
  return {
    where,
    sessions,
    studyMinutes: totalsOf(sessions).studyMinutes,
    arrivedAt: sessions[0]?.inAt ?? null,
    lastInAt: sessions.at(-1)?.inAt ?? null,
    lastOutAt: sessions.at(where === 'in' ? -2 : -1)?.outAt ?? null,
    attendance: day?.attendance ?? null,
    noExit: day !== null && lacksExit(day, asOf),
    corrected: day?.corrected ?? false,
  };
}
