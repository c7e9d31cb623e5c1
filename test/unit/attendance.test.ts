import { buildDay } from '../../domain/attendance/build-day';
import { presenceOf } from '../../domain/attendance/presence';
import { engagementOf } from '../../domain/attendance/totals';
import { branchDateAt, frameOf } from '../../domain/branch/hours';
import { MONDAY, seoul, TUESDAY, USUAL_HOURS } from '../support/times';
import { dayOf } from './days';

describe('building a day', () => {
  test.each([
    [
      'in 08:50, out 12:05, in 12:55, out 18:00',
      {
        studyMinutes: 500,
        absenceMinutes: 50,
        absenceCount: 1,
        engagement: 91,
        attendance: 'onTime',
      },
    ],
    ['in 09:00:00, out 10:00', { attendance: 'onTime' }],
    ['in 09:00:01, out 10:00', { attendance: 'late', studyMinutes: 59 }],
    ['in 07:30, out 08:30', { studyMinutes: 60 }],
    [
      'out 10:20, in 08:50',
      { sessions: [{ minutes: 90, status: 'closed' }], doubts: [] },
    ],
    [
      'in 08:50:00, in 08:51:00, out 10:20, out 10:20:30',
      { sessions: [{ minutes: 90 }], doubts: [] },
    ],
    [
      'in 08:50:00, in 08:50:40, in 08:51:20, out 10:20',
      { doubts: [{ kind: 'noExit', at: seoul('08:51:20') }] },
    ],
    [
      'in 08:50, in 13:00, out 18:00',
      { sessions: [{ minutes: 550 }], doubts: [{ kind: 'noExit' }] },
    ],
    [
      'in 08:50',
      {
        sessions: [{ minutes: 790, status: 'autoClosed' }],
        doubts: [{ kind: 'noExit' }],
      },
    ],
    [
      'in 08:50, out 22:04',
      {
        sessions: [
          { minutes: 790, status: 'autoClosed', outAt: seoul('22:00') },
        ],
        doubts: [],
      },
    ],
    ['in 22:10', { sessions: [], studyMinutes: 0, attendance: 'absent' }],
    ['in 22:00', { sessions: [] }],
    ['out 10:00', { sessions: [], doubts: [{ kind: 'noEntry' }] }],
    [
      'in 09:00, out 10:00:00, in 10:00:59, out 11:00:59',
      { studyMinutes: 120, absenceCount: 0, engagement: 100 },
    ],
    [
      'in 09:00, in 10:00, out 10:00, out 11:00',
      { sessions: [{ minutes: 60 }, { minutes: 60 }], doubts: [] },
    ],
    [
      'out 10:00, in 10:00',
      { sessions: [{ minutes: 0, status: 'closed' }], doubts: [] },
    ],
  ])('%s', (taps, expected) => {
    expect(dayOf(taps)).toMatchObject(expected);
  });

  test('a quick out and in makes two sessions, and the student is in the room', () => {
    const day = dayOf('in 08:50:00, out 08:50:20, in 08:50:40', '09:00');
    expect(day.sessions).toHaveLength(2);
    expect(presenceOf(day, MONDAY, seoul('09:00')).where).toBe('in');
  });

  test('nobody is absent before closing, or on a closed day', () => {
    const sources = {
      frame: frameOf(USUAL_HOURS, MONDAY),
      taps: [],
      corrections: [],
    };
    const closed = {
      ...sources,
      frame: frameOf({ ...USUAL_HOURS, closedWeekdays: [1] }, MONDAY),
    };
    expect(buildDay(sources, seoul('21:59')).day.attendance).toBeNull();
    expect(buildDay(sources, seoul('22:00')).day.attendance).toBe('absent');
    expect(buildDay(closed, seoul('23:00')).day.attendance).toBeNull();
  });

  test('engagement rounds halves up, and is 0 with no minutes', () => {
    expect([engagementOf(115, 85), engagementOf(0, 0)]).toEqual([58, 0]);
  });
});

describe("a branch's date", () => {
  test('is the date in its own zone', () => {
    expect(branchDateAt(USUAL_HOURS, Date.parse('2027-03-07T23:50:00Z'))).toBe(
      MONDAY,
    );
  });

  test.each([
    ['22:00', '00:00', TUESDAY],
    ['00:00', '04:59:59', MONDAY],
    ['01:00', '00:40', MONDAY],
    ['01:00', '05:00', TUESDAY],
  ])('closing at %s, Tuesday %s belongs to %s', (closeTime, time, date) => {
    expect(
      branchDateAt({ ...USUAL_HOURS, closeTime }, seoul(time, TUESDAY)),
    ).toBe(date);
  });
});

describe('the live counter, open since 08:50', () => {
  const live = dayOf('in 08:50', '08:50');

  test.each([
    ['10:20', { where: 'in', studyMinutes: 90, noExit: false }],
    ['08:45', { where: 'in', studyMinutes: 0 }],
    ['23:30', { where: 'out', studyMinutes: 790, noExit: true }],
  ])('at %s', (time, expected) => {
    expect(presenceOf(live, MONDAY, seoul(time))).toMatchObject(expected);
  });

  test('the next day it reads "Not arrived today"', () => {
    expect(presenceOf(live, TUESDAY, seoul('07:00', TUESDAY))).toMatchObject({
      where: 'notArrived',
      studyMinutes: 0,
      arrivedAt: null,
    });
  });
});
