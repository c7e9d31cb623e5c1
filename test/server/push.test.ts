import { writeAnnouncement } from '../../dev/functions/owners-writes';
import { deviceTokenId } from '../../domain/push/model';
import { closeDays } from '../../functions/src/attendance/close-days';
import { doc } from '../../functions/src/common/store';
import { followToken } from '../../functions/src/push/tokens';
import { triggers } from '../../functions/src/triggers';
import { openBranch, stored, storedWhere } from '../support/branch';
import { withOwnDatabase } from '../support/database';
import { captureLogs } from '../support/logs';
import { withStandIns } from '../support/stand-ins';
import { seoul } from '../support/times';
import { triggering } from '../support/triggers';

withOwnDatabase();
const desk = withStandIns();

let branch, student, parent;
beforeEach(async () => {
  branch = await openBranch({ now: seoul('08:00'), providers: desk.providers });
  ({ student, parent } = await branch.family());
});

const publish = rest =>
  triggering('announcements', branch, () =>
    writeAnnouncement(
      {
        authorId: branch.manager.id,
        title: 'Exam week',
        body: 'Open late',
        ...rest,
      },
      branch.now,
    ),
  );

test('only publishing pushes, to the members of the branch who want it', async () => {
  const outsider = (await openBranch()).manager;
  await Promise.all(
    [student, parent, branch.manager, outsider].map(member =>
      desk.register(member),
    ),
  );
  await doc('notificationPrefs', student.id).set({ announcements: false });
  const id = await publish();
  await triggering('announcements', branch, () =>
    doc('announcements', id).update({ title: 'Edited' }),
  );
  expect([parent, student, branch.manager, outsider].map(desk.shownTo)).toEqual(
    [['Riverside branch: Exam week'], [], [], []],
  );
  expect(desk.push.sent.map(({ body }) => body)).not.toContain('Edited');
});

test.each(['before', 'after'])(
  'an exit at 22:04, %s the closing job, is told with its own time',
  async when => {
    await desk.register(parent);
    branch.now = seoul('08:50');
    await branch.tap(student, 'in 08:50');
    branch.now = seoul('22:04');
    const steps = [
      () => branch.tap(student, 'out 22:04'),
      () => closeDays(branch.context()),
    ];
    for (const step of when === 'before' ? steps : steps.reverse()) {
      await triggering('students', branch, step);
    }
    expect(desk.shownTo(parent)).toEqual([
      'Minjun Kim: Left Riverside branch at 22:04',
    ]);
  },
);

test("a parent hears of fresh arrivals and exits, in their phone's language", async () => {
  await Promise.all([desk.register(parent, 'ko'), desk.register(student)]);
  for (const [now, taps] of [
    ['08:50', 'in 08:50'],
    ['08:51', 'in 08:50:20'],
    ['10:30', 'out 10:20'],
    ['11:10:01', 'in 11:00'],
  ]) {
    branch.now = seoul(now);
    await triggering('students', branch, () => branch.tap(student, taps));
  }
  branch.now = seoul('22:01');
  await triggering('students', branch, () => closeDays(branch.context()));
  expect([parent, student].map(desk.shownTo)).toEqual([
    [
      'Minjun Kim: 08:50 Riverside branch 입실',
      'Minjun Kim: 10:20 Riverside branch 퇴실',
    ],
    [],
  ]);
});

test('an unknown token is removed, and a failing one stops nobody and asks for a retry', async () => {
  captureLogs();
  const [failing] = await Promise.all([
    desk.register(student),
    desk.register(parent),
  ]);
  await doc('deviceTokens', deviceTokenId(parent.id, 'gone')).set({
    userId: parent.id,
    token: 'gone',
    language: 'en',
  });
  await followToken({ before: { userId: parent.id } });
  const { send } = desk.providers.push;
  branch.providers = {
    push: {
      send: (...push) =>
        push[2].token === failing.token
          ? Promise.reject(new Error('down'))
          : send(...push),
    },
  };
  await expect(publish()).rejects.toThrow('offline');
  expect(desk.shownTo(parent)).toHaveLength(1);
  expect(await storedWhere('deviceTokens', 'token', 'gone')).toEqual([]);
});

test('a token stays with the member who registered it last, in whatever order the triggers come', async () => {
  const first = await desk.register(student);
  await desk.register(parent, 'en', first.token);
  await triggers.deviceTokens({ after: first });
  expect(await storedWhere('deviceTokens', 'token', first.token)).toMatchObject(
    [{ userId: parent.id }],
  );
});

test("taking an announcement down removes the author's files, and nobody else's", async () => {
  desk.media.files
    .set('own', { uploaderId: branch.manager.id })
    .set('borrowed', { uploaderId: parent.id });
  const announcementId = await publish({
    attachments: [{ key: 'own' }, { key: 'borrowed' }],
  });
  await triggering('announcements', branch, () =>
    branch.call(branch.manager, 'takeDownAnnouncement', { announcementId }),
  );
  expect([
    await stored('announcements', announcementId),
    ...desk.media.files.keys(),
  ]).toEqual([undefined, 'borrowed']);
});
