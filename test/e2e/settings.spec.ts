import { delay } from 'es-toolkit';
import { originOf } from '../../dev/addresses';
import { codeIn } from '../../domain/auth/credentials';
import { SECOND } from '../../domain/common/calendar';
import { PASSWORD, stored, storedWhere, unique } from '../support/branch';
import { expect, test } from './fixtures';

async function openProfile(app) {
  await app.press(/^More/);
  await app.press('Profile');
}

test('a forgotten password is reset with a mailed code, and the other phone is signed out', async ({
  branch,
  phone,
  request,
}) => {
  const student = await branch.student();
  const email = `${unique()}@example.com`;
  const old = await phone(student);
  await openProfile(old);
  await old.press('Change e-mail or phone');
  await old.enter({ 'E-mail (optional)': email, 'Current password': PASSWORD });
  await old.press('Save');
  await old.shows(email);
  const app = await phone();
  await app.press('Forgot password?');
  await app.enter({ 'ID or e-mail': student.login });
  await app.press('Send code');
  const letters = async () =>
    (
      await request.get(`${originOf('desk')}/mailbox`, {
        params: { to: email },
      })
    ).json();
  await expect.poll(letters).toHaveLength(1);
  await app.enter({
    'One-time code': codeIn((await letters())[0].text),
    'New password': 'a-new-password',
  });
  await app.press('Set password and sign in');
  await app.shows('Not arrived today');
  await old.shows('Please sign in again.');
});

test('changing the password keeps this phone signed in and live, and no other', async ({
  branch,
  phone,
}) => {
  const student = await branch.student();
  const [other, app] = [await phone(student), await phone(student)];
  await openProfile(app);
  await app.press('Change password');
  await app.enter({
    'Current password': 'wrong',
    'New password': 'a-new-password',
  });
  await app.press('Save');
  await app.shows('This is not your password.');
  await app.enter({ 'Current password': PASSWORD });
  await delay(SECOND);
  await app.press('Save');
  await other.shows('Please sign in again.');
  await app.shows('Signs in as');
  await app.press('Back');
  await app.press('Home');
  await branch.tap(student, 'in 08:50');
  await app.shows('In room');
  await expect
    .poll(() => storedWhere('deviceTokens', 'userId', student.id))
    .toHaveLength(1);
});

test('a parent deletes their account, and the language stays as they chose it', async ({
  branch,
  phone,
}) => {
  const { parent } = await branch.family();
  const app = await phone(parent);
  await app.press(/^More/);
  await app.press('Language and theme');
  await app.press('한국어', 'radio');
  await app.reload();
  await app.press(/^더보기/);
  await app.press('내 정보');
  await app.press('계정 삭제');
  await app.enter({ '현재 비밀번호': PASSWORD });
  await app.press('영구 삭제');
  await app.shows('계정을 삭제했습니다', '비밀번호를 잊으셨나요?');
  expect(await stored('users', parent.id)).toBeUndefined();
});
