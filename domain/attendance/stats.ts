import { range, sumBy } from 'es-toolkit';
import {
  clockTimeAt,
  DAY,
  HOUR,
  MINUTE,
  minutesBetween,
} from '../common/calendar';
import type { LiveStatus, Totals } from './model';
import { engagementOf, sessionsUpTo, type EndedSession } from './totals';

/** As much of a day as its figures need. */
export type DayRecord = Pick<LiveStatus, 'sessions' | 'frame'>;

/** The minutes of these sessions that had been studied by a time. */
const minutesBy = (sessions: EndedSession[], at: number) =>
  sumBy(sessions, ({ inAt, outAt }) =>
    minutesBetween(inAt, Math.min(outAt, at)),
  );

/** Study minutes in each hour of the branch's clock. They are steps of a running total, so they add up to the day. */
export function hourlyMinutes(day: DayRecord, now: number, timezone: string) {
  const sessions = sessionsUpTo(day, now);
  const first = Math.min(day.frame.opensAt, sessions[0]?.inAt ?? Infinity);
  const start =
    first -
    (first % MINUTE) -
    Number(clockTimeAt(first, timezone).slice(3)) * MINUTE;
  return range(start, day.frame.closesAt, HOUR).map(at => ({
    at,
    minutes: minutesBy(sessions, at + HOUR) - minutesBy(sessions, at),
  }));
}

/** Several days as one. Engagement comes from the summed minutes. */
export function sumTotals(days: Omit<Totals, 'engagement'>[]): Totals {
  const studyMinutes = sumBy(days, day => day.studyMinutes);
  const absenceMinutes = sumBy(days, day => day.absenceMinutes);
  return {
    studyMinutes,
    absenceMinutes,
    absenceCount: sumBy(days, day => day.absenceCount),
    engagement: engagementOf(studyMinutes, absenceMinutes),
  };
}

/** Minutes gained on the week before. A week under way is held against the same part of that one. */
export function changeFromLastWeek(
  week: DayRecord[],
  lastWeek: DayRecord[],
  now: number,
) {
  const studiedBy = (days: DayRecord[], at: number) =>
    minutesBy(
      days.flatMap(day => sessionsUpTo(day, now)),
      at,
    );
  return studiedBy(week, Infinity) - studiedBy(lastWeek, now - 7 * DAY);
}
