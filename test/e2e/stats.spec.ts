import { addDays, weekRange } from '../../domain/common/calendar';
import { openBranch, storedWhere } from '../support/branch';
import { postEvents } from '../support/client';
import { expect, test } from './fixtures';

test('check 2: with no events, Stats says that nothing is recorded', async ({
  branch,
  phone,
}) => {
  const app = await phone(await branch.student());
  await app.press('Stats');
  await app.shows('No attendance recorded yet.');
});

test('check 4: an "out" at 10:20 closes the session, and Stats shows 90 min', async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  await branch.tap(student, 'in 08:50');
  const app = await phone(student);
  await app.press('Stats');
  await postEvents(branch.key, { events: branch.events(student, 'out 10:20') });
  await app.shows('90 min', '1 h 30 min', '08:50–10:20');
  await expect(
    app.labelled(
      'Study time by hour, 08:00 10 min, 09:00 60 min, 10:00 20 min',
    ),
  ).toBeVisible();
  expect(
    await storedWhere('attendanceSessions', 'studentId', student.id),
  ).toMatchObject([{ status: 'closed', minutes: 90 }]);
});

test('Home, Stats and the roster agree on an open session', async ({
  branch,
  phone,
}) => {
  await branch.tap(await branch.enroll({ seat: 'A-12' }), 'in 08:50');
  await branch.tap(
    await branch.enroll({ name: 'Sua Yoon' }),
    'in 09:10, out 09:40',
  );
  await branch.enroll({ name: 'Siwoo Lim' });
  const app = await phone(branch.manager);
  await app.clock.setFixedTime(branch.at('10:20'));
  await app.press('Absent 1', 'checkbox');
  await app.shows('Siwoo Lim');
  await app.lacks('Sua Yoon');
  await app.press('Absent 1', 'checkbox');
  await app.enter({ 'Name or seat': 'a12' });
  await app.shows('A-12 · since 08:50', '1 h 30 min');
  await app.lacks('Siwoo Lim');
  await app.press('Stats');
  await app.shows('Sua Yoon', '2 h 00 min');
  await app.press('Home');
  await app.press(/Minjun Kim/);
  await app.shows('Studied today', '1 h 30 min');
  await app.press('Stats');
  await app.shows('90 min');
});

test("on a Sunday, a phone in Los Angeles shows Seoul's week and times", async ({
  phone,
}) => {
  const branch = await openBranch();
  const { from, to: sunday } = weekRange(addDays(branch.today(), -7));
  const student = await branch.student({ enrolledOn: from });
  await branch.tap(student, 'in 08:50, out 12:05, in 12:55, out 18:00', sunday);
  await branch.tap(student, 'in 08:50, in 13:00, out 18:00', from);
  const app = await phone(student, { timezoneId: 'America/Los_Angeles' });
  await app.clock.setFixedTime(branch.at('23:00', sunday));
  await app.shows(/^Sun /);
  await app.press('Stats');
  await app.press('Week', 'radio');
  await app.shows('17 h 30 min', '95%', 'No exit recorded');
  await app.press(/Out 12:05–12:55/);
  await app.shows('500 min', '91%', '08:50–12:05');
});

test('a teacher corrects a day from the list, and the family reads why', async ({
  branch,
  phone,
}) => {
  const { student, parent } = await branch.family();
  await branch.tap(student, 'in 08:00, out 08:30, out 10:20');
  await branch.tap({ badge: '4040' }, 'in 09:00');
  const teacher = await phone(branch.manager);
  await teacher.press('2 records need a look');
  await teacher.press('Dismiss');
  await teacher.confirm('Dismiss');
  await teacher.press(/Exit with no entry/);
  await teacher.press('Add a session');
  await teacher.enter({ Entry: '08:20', Reason: 'Came in behind a friend' });
  await teacher.press('Save');
  await teacher.shows('This overlaps the session that began at 08:00.');
  await teacher.enter({ Entry: '08:50' });
  await teacher.press('Save');
  await teacher.shows('Nothing needs a look');
  const app = await phone(parent);
  await app.shows('Corrected');
  await app.press('Stats');
  await app.shows(
    '120 min',
    'Session added · 08:50–10:20',
    'Came in behind a friend',
  );
});
