import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { writeAnnouncement } from '../../dev/functions/owners-writes';
import { doc } from '../../functions/src/common/store';
import { stored } from '../support/branch';
import { expect, reachable, test } from './fixtures';

test('check 6: publishing pushes to a parent, and a tap opens the announcement', async ({
  branch,
  phone,
}) => {
  const { parent } = await branch.family();
  const [app, teacher] = [
    await phone(parent),
    await phone(await branch.teacher()),
  ];
  await teacher.press(/^More/);
  await teacher.press('Announcements');
  await teacher.press('New');
  await teacher.enter({
    Title: 'Open until 01:00 <b>',
    Text: 'During exam week.',
  });
  await teacher.press('Attach');
  await teacher.pick('Choose a file', {
    name: 'timetable.hwp',
    buffer: Buffer.from('timetable'),
  });
  await teacher.shows('timetable.hwp');
  await reachable(parent);
  await teacher.press('Publish');
  await app.press('Riverside branch Open until 01:00 <b>');
  await app.shows('During exam week.');
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    app.press(/timetable.hwp/),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toBe('timetable');

  await teacher.press(/Open until/);
  await teacher.press('Edit');
  await teacher.enter({ Text: 'From Monday.' });
  await teacher.press('Save');
  await app.shows('From Monday.', /edited$/);
  await teacher.press('Delete');
  await teacher.confirm('Delete');
  await teacher.shows('No announcements yet');
  await app.shows('This no longer exists.');
});

test('the list is paged with pinned ones first, counts unread without permission, and opens offline', async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  // A busy emulator can report a watched document as missing just after it was made, and the SDK then ignores it.
  await doc('announcementMarks', student.id).set({ readIds: [] });
  const start = Date.now();
  for (const number of range(25)) {
    await writeAnnouncement(
      {
        authorId: branch.manager.id,
        title: `Notice ${number}`,
        body: `Body ${number}`,
        pinned: number === 1,
      },
      start + number,
    );
  }
  const app = await phone();
  await app.evaluate(() => localStorage.setItem('notifications-denied', 'yes'));
  await app.signIn(student);
  await app.press(/Latest announcement.*Notice 24/);
  await app.press('Back');
  await app.press('More, 9 unread');
  await app.press('Notifications');
  await app.shows(/^Notifications are off/);
  await app.press('Chat', 'switch');
  await expect
    .poll(() => stored('notificationPrefs', student.id))
    .toMatchObject({ chat: false, announcements: true });
  await app.press('Open system settings');
  await app.lacks(/^Notifications are off/);
  await app.press('Back');
  await app.press(/^Announcements/);
  await expect(app.text(/^Notice/).first()).toHaveText('Notice 1');
  await expect(async () => {
    await app.mouse.wheel(0, 2000);
    await expect(app.text('Notice 0')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect.poll(app.saved).toContain('Notice 1\\"');
  await app.goOffline();
  await app.reload();
  await app.press(/^Announcements/);
  await app.press(/^Notice 1 /);
  await app.shows('Announcement', 'Body 1', /^Offline — last updated/);
});
