import { expect, reachable, test } from './fixtures';

async function openMentoring(app) {
  await app.press(/^More/);
  await app.press(/^Mentoring & Clinic/);
  return app;
}

test('check 11: a fourth open request is blocked, with an explanation', async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  await branch.request(student);
  await branch.request(student);
  const app = await openMentoring(await phone(student));
  await app.press('New request');
  await app.press('Clinic', 'radio');
  await app.press('Add another time');
  await app.enter({ Subject: 'Physics', 'Time 1': '17:00', 'Time 2': '23:00' });
  await app.press('Send request');
  await app.shows(/must fit between 08:00 and 22:00/);
  await app.enter({ 'Time 2': '19:00' });
  await app.press('Send request');
  await app.shows('Requested · 3 of 3', 'Physics clinic', /17:00\s.*19:00$/);
  await app.press('New request');
  await app.shows(/^You can have 3 open requests/);
  await expect(app.button('Send request')).toBeDisabled();
});

test("a teacher sees a clash and proposes another time; once accepted, it shows on the parent's Home", async ({
  branch,
  phone,
}) => {
  const [{ student, parent }, member] = [
    await branch.family(),
    await branch.teacher(),
  ];
  await branch.session(
    await branch.student({ name: 'Sua Yoon' }),
    member,
    '16:15',
  );
  await branch.request(student);
  const [teacher, app] = [
    await openMentoring(await phone(member)),
    await phone(student),
  ];
  await reachable(student);
  await teacher.shows('You are busy', /Sua Yoon/);
  await teacher.press('Propose a time');
  await teacher.enter({ Time: '19:30' });
  await teacher.press('Close');
  await teacher.confirm('Not now');
  await teacher.press('Send proposal');
  await app.press(/19:30 is proposed/);
  await app.press('Accept');
  await (
    await phone(parent)
  ).shows('Next mentoring', 'Maths · 19:30 with Jiho Park');
  await app.goOffline();
  await app.shows('Requests need a connection.');
  await expect(app.button('New request')).toBeDisabled();
});

test('a stale screen cannot reschedule a cancelled session, and catches up', async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  const request = await branch.request(student);
  const teacher = await openMentoring(await phone(branch.manager));
  await teacher.press(/^Confirm /);
  await teacher.press('Reschedule');
  await teacher.enter({ Time: '18:00' });
  await branch.call(student, 'cancelSession', request);
  await teacher.press('Send proposal');
  await teacher.shows('This request has changed in the meantime.', 'Cancelled');
});
