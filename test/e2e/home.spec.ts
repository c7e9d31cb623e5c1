import { stored, storedWhere } from '../support/branch';
import { postEvents } from '../support/client';
import { expect, test } from './fixtures';

test("check 3: a tap at 08:50 shows on the parent's Home within 5 s", async ({
  branch,
  phone,
}) => {
  const { student, parent } = await branch.family({ seat: 'A-12' });
  const app = await phone(parent);
  // The emulator starts a function's process on its first request.
  await postEvents(branch.key, { events: [] });
  await Promise.all([
    postEvents(branch.key, { events: branch.events(student, 'in 08:50') }),
    expect(app.text('In room')).toBeVisible({ timeout: 5000 }),
  ]);
  await app.shows('Seat A-12', '08:50', 'On time');
  expect(
    (await stored('dailyStats', `${student.id}_${branch.today()}`)).attendance,
  ).toBe('onTime');
});

test('check 5: two "in" events 20 s apart make one session', async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  const app = await phone(student);
  for (const tap of ['in 08:50:50', 'in 08:51:10']) {
    await postEvents(branch.key, { events: branch.events(student, tap) });
  }
  await expect(app.labelled('Last entry 08:50')).toBeVisible();
  expect(
    await storedWhere('attendanceSessions', 'studentId', student.id),
  ).toHaveLength(1);
});

test("study time ticks in the room, in the branch's time, and a new day starts empty", async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  await branch.tap(student, 'in 08:50, out 10:20, in 11:00');
  const app = await phone(student, { timezoneId: 'Pacific/Marquesas' });
  await app.clock.setFixedTime(branch.at('11:30'));
  await app.shows('In room', '2 h 00 min', '08:50', '10:20', '11:00');
  await app.clock.setFixedTime(branch.at('11:31'));
  await app.shows('2 h 01 min');
  await app.setVisible(false);
  await app.clock.setFixedTime(branch.at('23:59') + 120_000);
  await app.setVisible(true);
  await app.shows('Not arrived today', '0 min');
});
