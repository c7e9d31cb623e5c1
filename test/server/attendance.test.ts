import { chunk, omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { MAX_TAPS_A_DAY } from '../../domain/attendance/door-event';
import { presenceOf } from '../../domain/attendance/presence';
import { closeDays } from '../../functions/src/attendance/close-days';
import { doc } from '../../functions/src/common/store';
import { openBranch, stored, storedWhere } from '../support/branch';
import { withOwnDatabase } from '../support/database';
import { captureLogs } from '../support/logs';
import { MONDAY, seoul, TUESDAY } from '../support/times';

withOwnDatabase();

let branch, student;
async function open(settings) {
  branch = await openBranch({ now: seoul('07:00'), ...settings });
  student = await branch.enroll();
  branch.now = seoul('20:00');
}
beforeEach(() => open());

const stat = (date = MONDAY, { id } = student) =>
  stored('dailyStats', `${id}_${date}`);
const sessions = () =>
  storedWhere('attendanceSessions', 'studentId', student.id);
const presence = async date =>
  presenceOf((await stored('students', student.id)).live, date, branch.now);
const closeAt = (...when) => closeDays({ now: (branch.now = seoul(...when)) });

describe('door events', () => {
  test('write the sessions, the stat and the live status together', async () => {
    await branch.tap(student, 'in 08:50, out 12:05, in 12:55, out 18:00');
    expect(await stat()).toMatchObject({
      branchId: branch.id,
      studyMinutes: 500,
      absenceMinutes: 50,
      engagement: 91,
      attendance: 'onTime',
    });
    expect(await sessions()).toMatchObject([
      { date: MONDAY, minutes: 195, source: 'terminal', status: 'closed' },
      { date: MONDAY, minutes: 305, inAt: seoul('12:55') },
    ]);
    expect(await presence(MONDAY)).toMatchObject({
      where: 'out',
      lastOutAt: seoul('18:00'),
    });
  });

  test('an "out" that arrives before its "in" still closes it', async () => {
    expect(await branch.tap(student, 'out 10:20')).toEqual([
      { outcome: 'discarded' },
    ]);
    await branch.tap(student, 'in 08:50');
    expect(await sessions()).toMatchObject([{ minutes: 90 }]);
    expect((await presence(MONDAY)).where).toBe('out');
  });

  test('a batch with an unknown badge, sent twice, gives one session and one held event', async () => {
    const [enter, leave] = branch.events(student, 'in 08:50, out 10:20');
    const batch = [enter, { ...enter, badge: 'constructor' }, leave];
    const first = await branch.upload(batch);
    expect(first.body.results).toEqual([
      { outcome: 'accepted' },
      { outcome: 'held', reason: 'unknownBadge' },
      { outcome: 'accepted' },
    ]);
    expect(await branch.upload(batch)).toEqual(first);
    expect(await sessions()).toMatchObject([{ minutes: 90 }]);
    expect(await storedWhere('terminalEvents', 'needsLook', true)).toHaveLength(
      1,
    );
  });

  test.each([
    ['in 20:05:01', 'ahead'],
    ['in 2000-01-01 09:00', 'tooOld'],
    ['in 2027-03-07 09:00', 'beforeEnrollment'],
  ])('%s is held as %s, also when sent again later', async (tap, reason) => {
    await branch.tap(student, tap);
    branch.now = seoul('21:00');
    expect(await branch.tap(student, tap)).toEqual([
      { outcome: 'held', reason },
    ]);
    expect(await sessions()).toEqual([]);
  });

  test('a badge is text, and belongs to one branch', async () => {
    const other = await openBranch({ now: branch.now });
    student = await branch.enroll({ badge: '0012' });
    expect(await branch.tap({ badge: '12' }, 'in 08:50')).toMatchObject([
      { outcome: 'held' },
    ]);
    expect(await other.tap(student, 'in 08:50')).toMatchObject([
      { outcome: 'held' },
    ]);
    expect(await sessions()).toEqual([]);
  });

  test('taps from before a backdated enrollment was typed in are counted', async () => {
    await branch.tap({ badge: '77' }, 'in 08:50, out 10:20', '2027-03-05');
    student = await branch.enroll({ badge: '77', enrolledOn: '2027-03-01' });
    expect(await stat('2027-03-05')).toMatchObject({ studyMinutes: 90 });
    expect(await stored('students', student.id)).toMatchObject({
      live: null,
      hasAttended: true,
    });
  });

  test('a stuck reader is held past the limit, and the day keeps its minutes', async () => {
    const events = range(MAX_TAPS_A_DAY).map(second => ({
      badge: student.badge,
      direction: 'out',
      at: new Date(seoul('10:20') + second * 1000).toISOString(),
    }));
    await branch.tap(student, 'in 08:50');
    await branch.upload(events.slice(0, 500));
    const { body } = await branch.upload(events.slice(500));
    expect(body.results.at(-1)).toEqual({ outcome: 'held', reason: 'tooMany' });
    expect((await stat()).studyMinutes).toBe(90);
  });

  test('a branch that closes at 01:00 counts the small hours on the day before', async () => {
    await open({ closeTime: '01:00' });
    branch.now = seoul('00:45', TUESDAY);
    await branch.tap(student, `in ${MONDAY} 22:00, out 00:40`);
    expect((await stat()).studyMinutes).toBe(160);
    expect((await presence(MONDAY)).where).toBe('out');
    expect((await presence(TUESDAY)).where).toBe('notArrived');
  });

  test('13:30 UTC is late in New York on the day that the clocks change', async () => {
    await open({ timezone: 'America/New_York' });
    branch.now = Date.parse('2027-03-14T14:00:00Z');
    await branch.upload([
      { badge: student.badge, direction: 'in', at: '2027-03-14T13:30:00Z' },
    ]);
    expect((await stat('2027-03-14')).attendance).toBe('late');
  });

  test('ten events sent at once give the same day as one by one', async () => {
    const taps = range(10).map(
      index => `${index % 2 ? 'out' : 'in'} ${10 + index}:00`,
    );
    await Promise.all(taps.map(tap => branch.tap(student, tap)));
    expect(await stat()).toMatchObject({
      studyMinutes: 300,
      absenceCount: 4,
      doubts: [],
    });
    expect(await sessions()).toHaveLength(5);
  });

  test('any order, batching or repetition gives the same day', async () => {
    branch.now = seoul('23:00');
    const tap = fc.record({
      direction: fc.constantFrom('in', 'out'),
      at: fc
        .tuple(
          fc.constantFrom('08:59:30', '12:00', '21:59:30'),
          fc.constantFrom(0, 0.4, 30, 60, 61, 900),
        )
        .map(([time, seconds]) =>
          new Date(seoul(time) + seconds * 1000).toISOString(),
        ),
    });
    const deliveries = fc
      .array(tap, { minLength: 1, maxLength: 8 })
      .chain(taps =>
        fc.tuple(
          fc.constant(taps),
          fc.shuffledSubarray([...taps, ...taps], {
            minLength: 2 * taps.length,
          }),
          fc.integer({ min: 1, max: 6 }),
        ),
      );
    async function dayAfter(batches) {
      student = await branch.enroll();
      for (const batch of batches) {
        await branch.upload(
          batch.map(event => ({ ...event, badge: student.badge })),
        );
      }
      const records = [await stat(), ...(await sessions())].map(record =>
        omit(record, ['id', 'studentId']),
      );
      return [records, omit(await presence(MONDAY), ['attendance'])];
    }
    await fc.assert(
      fc.asyncProperty(deliveries, async ([taps, shuffled, size]) => {
        expect(await dayAfter(chunk(shuffled, size))).toEqual(
          await dayAfter([taps]),
        );
      }),
      { seed: 308, numRuns: 15 },
    );
  });
});

describe('the closing job', () => {
  test('auto-closes, and a late "out" then gives the true minutes', async () => {
    await branch.tap(student, 'in 08:50');
    await closeAt('22:03');
    expect(await sessions()).toMatchObject([
      { status: 'autoClosed', minutes: 790 },
    ]);
    expect((await stat()).needsLook).toBe(true);
    branch.now = seoul('23:10');
    await branch.tap(student, 'out 18:00');
    expect(await sessions()).toMatchObject([
      { status: 'closed', minutes: 550 },
    ]);
    expect((await stat()).needsLook).toBe(false);
  });

  test('marks absence at closing, but not before enrollment or on a closed day', async () => {
    const later = await branch.enroll({ enrolledOn: '2027-03-10' });
    await doc('branches', branch.id).update({ closedDates: [TUESDAY] });
    await closeAt('21:59');
    expect(await stat()).toBeUndefined();
    await closeAt('22:00', '2027-03-10');
    const absences = await storedWhere('dailyStats', 'attendance', 'absent');
    expect(absences.map(({ id }) => id).sort()).toEqual(
      [
        `${student.id}_${MONDAY}`,
        `${student.id}_2027-03-10`,
        `${later.id}_2027-03-10`,
      ].sort(),
    );
  });

  test('catches up after missed runs, and leaves the live status alone', async () => {
    await branch.tap(student, 'in 08:50');
    branch.now = seoul('08:55', TUESDAY);
    await branch.tap(student, 'in 08:55');
    await closeAt('09:00', TUESDAY);
    expect((await stat()).sessions).toMatchObject([
      { status: 'autoClosed', minutes: 790 },
    ]);
    expect(await presence(TUESDAY)).toMatchObject({
      where: 'in',
      lastInAt: seoul('08:55', TUESDAY),
    });
  });

  test('one bad record stops no other, and is tried again', async () => {
    const logs = captureLogs();
    const broken = await branch.enroll();
    await doc('dailyStats', `${broken.id}_${MONDAY}`).set({ taps: 7 });
    await closeAt('22:00');
    expect((await stat()).attendance).toBe('absent');
    expect(logs()).toContain(broken.id);
    await doc('dailyStats', `${broken.id}_${MONDAY}`).delete();
    await closeAt('22:05');
    expect((await stat(MONDAY, broken)).attendance).toBe('absent');
  });
});
