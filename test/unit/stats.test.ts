import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  digestOf,
  lateOrAbsent,
  summarize,
} from '../../domain/attendance/branch-stats';
import {
  changeFromLastWeek,
  hourlyMinutes,
  sumTotals,
} from '../../domain/attendance/stats';
import {
  calendarDateAt,
  clockTimeAt,
  instantAt,
  weekRange,
} from '../../domain/common/calendar';
import { MONDAY, seoul } from '../support/times';
import { dayOf } from './days';

const LATE = seoul('23:30');

test('hourly bars follow the clock, and add up to the day', () => {
  const bars = hourlyMinutes(dayOf('in 08:50, out 10:20'), LATE, 'Asia/Seoul');
  expect(bars.slice(0, 4).map(bar => bar.minutes)).toEqual([10, 60, 20, 0]);
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 0, max: 86_399 }), { minLength: 1 }),
      seconds => {
        const day = dayOf(
          seconds
            .sort((a, b) => a - b)
            .map(
              (second, index) =>
                `${index % 2 ? 'out' : 'in'} ${new Date(second * 1000).toISOString().slice(11, 19)}`,
            )
            .join(', '),
        );
        expect(
          sumBy(hourlyMinutes(day, LATE, 'Asia/Seoul'), bar => bar.minutes),
        ).toBe(day.studyMinutes);
      },
    ),
    { seed: 308 },
  );
});

test('a week runs from Monday to Sunday, also across a new year', () => {
  expect(weekRange('2027-03-14')).toEqual({ from: MONDAY, to: '2027-03-14' });
  expect(
    ['2026-12-31', '2027-01-01'].map(date => weekRange(date).from),
  ).toEqual(['2026-12-28', '2026-12-28']);
  expect(
    sumTotals([
      dayOf('in 09:00, out 10:00', '23:00', '2026-12-31'),
      dayOf('in 09:00, out 10:30', '23:00', '2027-01-01'),
    ]).studyMinutes,
  ).toBe(150);
});

test("a week's engagement comes from its summed minutes", () => {
  expect(
    sumTotals([
      dayOf('in 09:00, out 19:00'),
      dayOf('in 09:00, out 09:30, in 10:30, out 11:00'),
    ]).engagement,
  ).toBe(92);
});

test('a week under way is held against the same part of the last', () => {
  const lastWeek = ['2027-03-01', '2027-03-02'].map(date =>
    dayOf('in 09:00, out 18:00', '23:00', date),
  );
  expect(
    changeFromLastWeek([dayOf('in 08:50', '09:00')], lastWeek, seoul('10:20')),
  ).toBe(10);
  expect(
    changeFromLastWeek(
      [dayOf('in 09:00, out 18:00')],
      lastWeek,
      seoul('10:00', '2027-03-20'),
    ),
  ).toBe(-540);
});

test("the branch's figures count an open session, and name who was late or absent", () => {
  const days = [
    ['A', dayOf('in 08:50', '09:00')],
    ['B', dayOf('in 09:30, out 10:00')],
    ['C', dayOf('in 22:10')],
  ].map(([name, day]) =>
    digestOf({ ...day, studentId: name, studentName: name }),
  );
  expect(summarize(days, seoul('10:20'))).toEqual({
    onTime: 1,
    late: 1,
    absent: 1,
    studyMinutes: 120,
    averageMinutes: 60,
    noExit: false,
  });
  expect(lateOrAbsent(days)).toMatchObject([
    { name: 'C', absent: [{ date: MONDAY, arrivedAt: null }] },
    { name: 'B', late: [{ date: MONDAY }] },
  ]);
});

test("dates and times agree with moment's own, also where clocks change", () => {
  for (const zone of [
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  ]) {
    for (const date of [
      '2027-03-14',
      '2027-04-04',
      '2027-10-03',
      '2027-11-07',
    ]) {
      for (const time of ['00:00', '01:45', '02:15', '03:00', '23:59']) {
        const expected = moment.tz(`${date}T${time}`, zone);
        const at = instantAt(date, time, zone);
        expect([
          at,
          `${calendarDateAt(at, zone)} ${clockTimeAt(at, zone)}`,
        ]).toEqual([expected.valueOf(), expected.format('YYYY-MM-DD HH:mm')]);
      }
    }
  }
});
