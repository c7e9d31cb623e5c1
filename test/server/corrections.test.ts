import fc from 'fast-check';
import { MINUTE } from '../../domain/common/calendar';
import { closeDays } from '../../functions/src/attendance/close-days';
import { openBranch, stored, storedWhere } from '../support/branch';
import { verdictOf, withOwnDatabase } from '../support/database';
import { MONDAY, seoul, TUESDAY } from '../support/times';

withOwnDatabase();

let branch, student;
beforeEach(async () => {
  branch = await openBranch({ now: seoul('07:00') });
  student = await branch.enroll();
  branch.now = seoul('20:00');
});

const stat = () => stored('dailyStats', `${student.id}_${MONDAY}`);
const correct = async (kind, times = '', rest = {}) =>
  branch.call(branch.manager, 'correctDay', {
    studentId: student.id,
    date: MONDAY,
    kind,
    session: (await stat())?.sessions[0],
    inTime: times.split('-')[0],
    outTime: times.split('-')[1],
    reason: 'Forgot to tap',
    ...rest,
  });

test('a change is stored with its author, settles the doubt, and survives a rebuild', async () => {
  await branch.tap(student, 'in 09:00:30');
  branch.now = seoul('23:00');
  await closeDays(branch.context());
  await correct('change', '09:00-12:00');
  await branch.tap(student, 'in 09:00:30, in 09:00:50');
  expect(await stat()).toMatchObject({
    sessions: [{ inAt: seoul('09:00:30'), minutes: 179, source: 'manual' }],
    attendance: 'late',
    needsLook: false,
    corrected: true,
    corrections: [
      { reason: 'Forgot to tap', authorName: 'Eunji Han', at: branch.now },
    ],
  });
});

test('a late upload counts only outside the corrected span', async () => {
  await correct('add', '09:00-12:00');
  await branch.tap(student, 'in 08:50, out 12:30, in 14:00, out 15:00');
  expect(await stat()).toMatchObject({ studyMinutes: 280, absenceCount: 1 });
});

test('confirming keeps the minutes, and a later doubt shows again', async () => {
  await branch.tap(student, 'in 08:50, in 13:00, out 18:00');
  await correct('confirm');
  expect(await stat()).toMatchObject({
    studyMinutes: 550,
    doubts: [],
    corrected: false,
  });
  await branch.tap(student, 'out 19:00');
  expect((await stat()).doubts).toEqual([
    { kind: 'noEntry', at: seoul('19:00') },
  ]);
});

test('a session added for a student still in the room ends at their exit tap', async () => {
  await correct('add', '19:00-');
  expect((await stored('students', student.id)).live.sessions).toMatchObject([
    { status: 'open' },
  ]);
  branch.now = seoul('21:00');
  await branch.tap(student, 'out 20:30');
  expect(await stat()).toMatchObject({ studyMinutes: 90, doubts: [] });
});

test('after a teacher ends an open session, the next entry starts a new one', async () => {
  await branch.tap(student, 'in 08:50');
  await correct('change', '08:50-10:20');
  branch.now = seoul('21:30');
  await branch.tap(student, 'in 20:30, out 21:00');
  expect(await stat()).toMatchObject({ studyMinutes: 120, doubts: [] });
});

test('voiding the only session of a closed day makes it an absence', async () => {
  await branch.tap(student, 'in 08:50, out 10:20');
  branch.now = seoul('23:00');
  await correct('void');
  expect((await stat()).attendance).toBe('absent');
  expect(
    await storedWhere('attendanceSessions', 'studentId', student.id),
  ).toEqual([]);
});

test('a later correction undoes an earlier one, and can reopen a session', async () => {
  await branch.tap(student, 'in 08:50, out 10:20');
  for (const wish of [
    ['change', '08:50-'],
    ['void'],
    ['add', '09:50-'],
    ['change', '08:55-'],
  ]) {
    branch.now += MINUTE;
    await correct(...wish);
  }
  branch.now = seoul('21:00');
  await branch.tap(student, 'out 20:55');
  expect(await stat()).toMatchObject({
    sessions: [{ minutes: 720 }],
    attendance: 'onTime',
    doubts: [],
  });
});

test.each([
  ['out 12:00, in 13:00, out 18:00', { studyMinutes: 490, needsLook: false }],
  ['out 12:00, in 13:00', { studyMinutes: 730, needsLook: true }],
  ['in 13:00, out 18:00', { studyMinutes: 190, needsLook: true }],
])(
  'after a session is shortened, a late "%s" is not swallowed',
  async (taps, expected) => {
    branch.now = seoul('23:00');
    await branch.tap(student, 'in 08:50');
    await correct('change', '08:50-12:00');
    await branch.tap(student, taps);
    expect(await stat()).toMatchObject(expected);
  },
);

test('moving the entry of an open session does not settle its skipped exit', async () => {
  await branch.tap(student, 'in 09:05, in 13:00');
  await correct('change', '08:55-');
  expect(await stat()).toMatchObject({
    attendance: 'onTime',
    doubts: [{ kind: 'noExit' }],
  });
});

test('what cannot be true is refused', async () => {
  await branch.tap(student, 'in 08:50, out 10:20:40');
  for (const [reason, ...wish] of [
    ['overlap', 'add', '10:00-11:00'],
    ['overlap', 'add', '08:00-'],
    ['futureTime', 'add', '19:00-20:01'],
    ['futureTime', 'add', '09:00-10:00', { date: TUESDAY }],
    ['timeOrder', 'add', '12:00-11:00'],
    ['timeNeeded', 'add', '-11:00'],
    ['notEnrolledThen', 'add', '09:00-10:00', { date: '2027-03-07' }],
    [
      'dayChanged',
      'void',
      '',
      { session: { inAt: seoul('08:50'), outAt: null } },
    ],
    ['invalid', 'void', '', { reason: ' ' }],
    ['allowed', 'add', '10:20-11:00'],
  ]) {
    expect([await verdictOf(correct(...wish)), ...wish]).toEqual([
      reason,
      ...wish,
    ]);
  }
});

test('no minute counts twice, whatever mix of taps and corrections', async () => {
  const hour = fc.integer({ min: 10, max: 19 }).map(value => `${value}:00`);
  const step = fc.tuple(
    fc.constantFrom('in', 'out', 'add', 'change', 'void'),
    hour,
    fc.option(hour, { nil: '' }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6 }), async steps => {
      student = await branch.enroll();
      for (const [kind, from, to] of steps) {
        if (kind === 'in' || kind === 'out') {
          await branch.tap(student, `${kind} ${from}`);
        } else if (
          (await verdictOf(correct(kind, `${from}-${to}`))) === 'allowed' &&
          kind !== 'void'
        ) {
          expect((await stat()).sessions).toContainEqual(
            expect.objectContaining({
              inAt: seoul(from),
              outAt: to ? seoul(to) : null,
            }),
          );
        }
      }
      const times = ((await stat())?.sessions ?? []).flatMap(
        ({ inAt, outAt }) => [inAt, outAt ?? Number.MAX_VALUE],
      );
      expect(times).toEqual([...times].sort((a, b) => a - b));
    }),
    { seed: 308, numRuns: 25 },
  );
});

test('a dismissed event stays off the list when it is sent again', async () => {
  await branch.tap({ badge: '99' }, 'in 08:50');
  const [{ id }] = await storedWhere('terminalEvents', 'needsLook', true);
  await branch.call(branch.manager, 'dismissHeldEvents', { eventIds: [id] });
  await branch.tap({ badge: '99' }, 'in 08:50');
  expect(await stored('terminalEvents', id)).toMatchObject({
    held: 'unknownBadge',
    needsLook: false,
  });
});
