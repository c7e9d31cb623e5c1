import { getAuth } from 'firebase-admin/auth';
import { doc } from '../../functions/src/common/store';
import { openBranch, unique } from '../support/branch';
import { expect, test } from './fixtures';

const CODE = /^\w{4}-\w{4}$/;

test('check 1: a parent redeems a code and sees the child as not arrived', async ({
  branch,
  phone,
}) => {
  const teacher = await phone(await branch.teacher());
  await teacher.press('Enroll a student');
  await teacher.press('Enroll');
  await teacher.shows('This is required.');
  await teacher.enter({
    Name: 'Minjun Kim',
    'Badge number': '0012',
    'Seat (optional)': 'a-12',
  });
  await teacher.press('Enroll');
  await teacher.shows('Minjun Kim is enrolled, with badge 0012.');
  await teacher.press('Invite a parent');
  await teacher.enter({
    Name: 'Hana Lee',
    'E-mail (optional)': 'hana@example.com',
  });
  await teacher.press('Create code');
  await teacher.shows('Sent by e-mail.');

  const parent = await phone();
  await parent.redeem(
    (await teacher.text(CODE).textContent()).toLowerCase(),
    branch.manager.login,
  );
  await parent.shows('This ID or e-mail is taken. Choose another.');
  await parent.enter({ 'ID or e-mail': unique() });
  await parent.press('Create account');
  await parent.shows('Minjun Kim', 'Not arrived today', 'Seat A-12');
});

test('check 12: the sign-in outlives the app, until signing out', async ({
  branch,
  phone,
}) => {
  const student = await branch.join(
    await branch.enroll(),
    `${unique()}@example.com`,
  );
  const app = await phone(student);
  await app.reload();
  await app.shows('Not arrived today');
  await app.press(/^More/);
  await app.press('Sign out');
  await app.shows('Sign out?');
  await app.press('Sign out');
  await app.shows('Sign in to your study room');
  await expect.poll(app.saved).not.toContain(student.id);
  await app.reload();
  await app.shows('Sign in to your study room');
  await app.lacks('Please sign in again.');
});

test('without "stay signed in" nothing is left on the phone', async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  const app = await phone();
  await app.press('Stay signed in', 'checkbox');
  await app.signIn(student, 'not-the-password');
  await app.shows('The ID or password is not right.');
  await app.signIn(student);
  await app.shows('Not arrived today');
  // Going to the background saves the cache, within a second.
  await app.setVisible(false);
  await app.waitForTimeout(2500);
  expect(await app.saved()).not.toContain(student.id);
  await app.reload();
  await app.shows('Sign in to your study room');
});

test('an account that is gone at launch, or removed while in use, is asked to sign in again', async ({
  branch,
  phone,
}) => {
  const { student, parent } = await branch.family();
  const app = await phone(student);
  await getAuth().deleteUser(student.id);
  await app.reload();
  await app.shows('Please sign in again.');

  await app.signIn(parent);
  await app.shows('Minjun Kim');
  await doc('users', parent.id).update({ active: false });
  await app.shows('Please sign in again.');
  await expect.poll(app.saved).not.toMatch(/Minjun|refreshToken/);
});

test('a parent adds a child of another branch, and switches between the two', async ({
  branch,
  phone,
}) => {
  const app = await phone((await branch.family()).parent);
  const other = await openBranch({ name: 'Hillside branch' });
  const { code } = await other.inviteParent(
    await other.enroll({ name: 'Seoyeon Kim' }),
  );
  await app.press(/^More/);
  await app.press(/^Linked students/);
  await app.press('Add a child');
  await app.enter({
    'Invitation code': `Hana Lee 님, 초대 코드 ${code}을(를) 입력해 주세요.`,
  });
  await app.press('Link child');
  await app.shows('Seoyeon Kim');
  await app.press('Back');
  await app.press('Home');
  await app.shows('Seoyeon Kim', /Hillside branch/);
  await app.press('Minjun', 'radio');
  await app.shows('Minjun Kim', /Riverside branch/);
});

test('a manager invites a teacher, and is asked before typing is lost', async ({
  branch,
  phone,
}) => {
  const manager = await phone(branch.manager);
  await manager.press(/^More/);
  await manager.press('Members');
  await manager.press('Teachers', 'radio');
  await manager.press('Invite a teacher');
  await manager.enter({ Name: 'Jiho Park' });
  await manager.press('Back');
  await manager.shows('Discard your changes?');
  await manager.press('Not now');
  await manager.press('Create code');
  const teacher = await phone();
  await teacher.redeem(await manager.text(CODE).textContent());
  await teacher.shows('Riverside branch', 'No students yet');
});
