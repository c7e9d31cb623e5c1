import { groupBy, partition, pick, sortBy, sumBy } from 'es-toolkit';
import { minutesBetween } from '../common/calendar';
import type { Attendance, DailyStat } from './model';

/** A student's day cut down to what the branch's figures need, since a week holds thousands. */
export const digestOf = (day: DailyStat) => ({
  ...pick(day, [
    'studentId',
    'studentName',
    'date',
    'attendance',
    'studyMinutes',
  ]),
  arrivedAt: day.sessions[0]?.inAt ?? null,
  openSince: day.sessions.find(({ status }) => status === 'open')?.inAt ?? null,
  closesAt: day.frame.closesAt,
  noExit: day.doubts.some(({ kind }) => kind === 'noExit'),
});

export type DayDigest = ReturnType<typeof digestOf>;

export function summarize(days: DayDigest[], now: number) {
  const count = (mark: Attendance) =>
    days.filter(({ attendance }) => attendance === mark).length;
  const studyMinutes = sumBy(
    days,
    day =>
      day.studyMinutes +
      minutesBetween(day.openSince ?? Infinity, Math.min(now, day.closesAt)),
  );
  const [onTime, late] = [count('onTime'), count('late')];
  return {
    onTime,
    late,
    absent: count('absent'),
    studyMinutes,
    /** Over the days on which a student came. */
    averageMinutes: Math.round(studyMinutes / Math.max(1, onTime + late)),
    noExit: days.some(
      day => day.noExit || (day.openSince !== null && now >= day.closesAt),
    ),
  };
}

/** The students who were late or absent, the most absent first. */
export function lateOrAbsent(days: DayDigest[]) {
  const byStudent = groupBy(
    days.filter(
      ({ attendance }) => attendance === 'late' || attendance === 'absent',
    ),
    day => day.studentId,
  );
  const students = Object.entries(byStudent).map(([id, missed]) => {
    const [late, absent] = partition(
      missed,
      ({ attendance }) => attendance === 'late',
    );
    return {
      id,
      name: missed[0]!.studentName,
      late,
      absent,
    };
  });
  return sortBy(students, [
    one => -one.absent.length,
    one => -one.late.length,
    'name',
  ]);
}
