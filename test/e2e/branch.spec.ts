import { originOf } from '../../dev/addresses';
import { addMonths, monthOf } from '../../domain/common/calendar';
import { unique } from '../support/branch';
import { postEvents } from '../support/client';
import { runBranchCreate } from '../support/operator';
import { rosterOf, sheetsIn, xlsxOf } from '../support/spreadsheets';
import { noonZone } from '../support/times';
import { expect, reachable, test } from './fixtures';

async function openFromMore(app, name) {
  await app.press(/^More/);
  await app.press(name);
  return app;
}

test('opening day: from branch:create, through 120 imported students and a terminal, to a parent who sees "In room"', async ({
  phone,
  request,
}) => {
  const manager = await phone();
  await manager.redeem(runBranchCreate(noonZone()).code);

  const mailbox = unique();
  await manager.press('Import a roster');
  await manager.pick('Choose a file', {
    name: 'roster.xlsx',
    buffer: await xlsxOf([...rosterOf(120, mailbox), ['No Badge']]),
  });
  await manager.shows('Row 122 · No Badge', '"Badge" is empty.');
  await manager.press('Import 120 rows');
  await expect(manager.text('120 students enrolled')).toBeVisible({
    timeout: 60_000,
  });
  await manager.press('Done');

  await openFromMore(manager, 'Door terminals');
  await manager.press('Add a terminal');
  await manager.enter({ Name: 'Front door' });
  await manager.press('Create its key');
  const key = await manager.text(/^\w+\.\w+\.\w{48}$/).textContent();
  await manager.press('Done');

  const [letter] = await (
    await request.get(`${originOf('desk')}/mailbox`, {
      params: { to: `${mailbox}12@example.com` },
    })
  ).json();
  const parent = await phone();
  await parent.redeem(letter.text);
  await parent.shows('Student 12', 'Not arrived today');
  await postEvents(key, {
    events: [{ badge: '0012', direction: 'in', at: new Date().toISOString() }],
  });
  await parent.shows('In room', 'Seat S-12');

  await manager.shows(/^Last heard from/);
  await manager.press('Back');
  await manager.press('Reports');
  const [download] = await Promise.all([
    manager.waitForEvent('download'),
    manager.press('Save attendance report'),
  ]);
  expect((await sheetsIn(await download.path()))[0][1].slice(0, 2)).toEqual([
    'Student 12',
    '0012',
  ]);
  await manager.press('Back');
  await manager.press('Home');
  await manager.press('Show the seat grid');
  await expect(manager.button('S-12 · Student 12 · In room')).toBeVisible();
});

test('closing a date shows its session first, then cancels it and tells the student', async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  await branch.session(
    student,
    branch.manager,
    '16:00',
    `${addMonths(monthOf(branch.today()), 1)}-10`,
  );
  const [app, manager] = [
    await phone(student),
    await openFromMore(await phone(branch.manager), 'Branch settings'),
  ];
  await reachable(student);
  await manager.press('Next month');
  await manager.press(/ 10 /, 'checkbox');
  await manager.press('Save');
  await manager.shows('Minjun Kim · Maths');
  await manager.confirm('Cancel these and save');
  await app.press(/Maths was cancelled/);
  await app.shows(/The branch is closed then/);
});

test('a teacher adds seats, swaps two, and assigns an unknown badge', async ({
  branch,
  phone,
}) => {
  await branch.enroll({ seat: 'A-01' });
  await branch.enroll({ name: 'Sua Yoon', seat: 'A-02' });
  await branch.tap({ badge: '4040' }, 'in 09:00');
  const app = await openFromMore(await phone(await branch.teacher()), 'Seats');
  await app.press('Add seats');
  await app.enter({ 'First seat': 'a-01', 'Last seat': 'a-06' });
  await app.press('Save');
  await app.shows('A-06');
  await app.press(/^A-01 · Minjun/);
  await app.confirm(/Sua Yoon/);
  await app.confirm('Swap seats');
  await expect(app.button(/^A-02 · Minjun/)).toBeVisible();
  await app.press('Back');
  await app.press('Home');
  await app.press('1 record needs a look');
  await app.press('Assign');
  await app.confirm(/Sua Yoon/);
  await app.confirm('Save');
  await app.shows('Nothing needs a look');
  await app.press('Back');
  await app.shows('A-01 · since 09:00');
});

test('a manager resends a code, removes the student and erases them; the parent keeps the history in between', async ({
  branch,
  phone,
}) => {
  const student = await branch.enroll();
  await branch.tap(student, 'in 08:50, out 10:20');
  const [parent, manager] = [
    await phone(await branch.parentOf(student)),
    await openFromMore(await phone(branch.manager), 'Members'),
  ];
  await manager.press(/^Minjun Kim/);
  await manager.press(/Not sent$/);
  await manager.enter({ 'Phone (optional)': '01012345678' });
  await manager.press('Send a new code');
  await manager.shows('Sent by text message.');
  await manager.press('Done');
  await manager.press('Remove from the branch');
  await manager.confirm('Remove from the branch');
  await parent.shows(/is no longer enrolled/);
  await parent.press('Stats');
  await parent.shows('90 min');
  await expect(manager.button('Unlink Hana Lee')).toBeVisible();
  await manager.press('Erase records');
  await manager.confirm('Erase records');
  await manager.shows('This no longer exists.');
  await parent.shows('No child is linked to you');
});
