import { groupBy, pick, sortBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { ATTENDANCES, type DailyStat } from '../../../domain/attendance/model';
import { lacksExit } from '../../../domain/attendance/presence';
import { sumTotals } from '../../../domain/attendance/stats';
import { totalsUpTo } from '../../../domain/attendance/totals';
import { clockTimeAt, monthRange } from '../../../domain/common/calendar';
import { fromStored } from '../../../domain/common/instants';
import { branchOf } from '../branch/lookups';
import type { Handler } from '../common/context';
import { collection, readById } from '../common/store';
import { reportWords, workbook } from './workbook';

export const attendanceReport: Handler<'attendanceReport'> = async (
  { month, language },
  { caller, now },
) => {
  const word = reportWords(language);
  const { id: branchId, timezone } = await branchOf(caller);
  const time = (at?: number | null) => (at ? clockTimeAt(at, timezone) : null);

  const { from, to } = monthRange(month);
  const stored = collection('dailyStats')
    .where('branchId', '==', branchId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .select(
      'studentId',
      'studentName',
      'date',
      'attendance',
      'corrected',
      'sessions',
      'doubts',
      'frame.closesAt',
    );

  // Streamed, and each cut down to its figures, so that a large branch's month stays small in memory.
  const days = [];
  for await (const snapshot of stored.stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot>) {
    const day = fromStored<DailyStat>(snapshot.id, snapshot.data());
    days.push({
      ...pick(day, [
        'studentId',
        'studentName',
        'date',
        'attendance',
        'corrected',
      ]),
      ...totalsUpTo(day, now),
      noExit: lacksExit(day, now),
      arrived: time(day.sessions[0]?.inAt),
      left: time(day.sessions.at(-1)?.outAt),
    });
  }

  const byStudent = groupBy(days, ({ studentId }) => studentId);
  const enrolled = await readById('students', Object.keys(byStudent));
  const students = sortBy(
    Object.entries(byStudent).map(([id, own]) => {
      const student = enrolled.get(id);
      return student?.branchId === branchId
        ? { name: student.name, badge: student.badge, own }
        : { name: own.at(-1)!.studentName, badge: '', own };
    }),
    ['name', 'badge'],
  );

  return workbook(`seatglow-attendance-${month}`, [
    {
      name: word('students'),
      headings: [
        'name',
        'badge',
        ...ATTENDANCES,
        'studyMinutes',
        'absenceMinutes',
        'engagement',
        'noExit',
      ].map(word),
      rows: students.map(({ name, badge, own }) => {
        const { studyMinutes, absenceMinutes, engagement } = sumTotals(own);
        return [
          name,
          badge,
          ...ATTENDANCES.map(
            mark => own.filter(day => day.attendance === mark).length,
          ),
          studyMinutes,
          absenceMinutes,
          engagement,
          own.filter(day => day.noExit).length,
        ];
      }),
    },
    {
      name: word('days'),
      headings: [
        'name',
        'badge',
        'date',
        'attendance',
        'arrived',
        'left',
        'studyMinutes',
        'absenceMinutes',
        'engagement',
        'note',
      ].map(word),
      rows: students.flatMap(({ name, badge, own }) =>
        own.map(day => [
          name,
          badge,
          day.date,
          day.attendance && word(day.attendance),
          day.arrived,
          day.left,
          day.studyMinutes,
          day.absenceMinutes,
          day.engagement,
          (['noExit', 'corrected'] as const)
            .filter(flag => day[flag])
            .map(word)
            .join(', ') || null,
        ]),
      ),
    },
  ]);
};
