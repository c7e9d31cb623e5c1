import { chunk, delay, range, sortBy } from 'es-toolkit';
import { rmSync, writeFileSync } from 'node:fs';
import { originOf } from '../../dev/addresses';
import { writeMessage } from '../../dev/functions/owners-writes';
import { localPush } from '../../dev/stand-ins/local-push';
import { roomIdOf } from '../../domain/chat/model';
import { MINUTE, SECOND } from '../../domain/common/calendar';
import { MEGABYTE } from '../../domain/media/attachments';
import { epochSeconds } from '../../functions/src/auth/accounts';
import { doc } from '../../functions/src/common/store';
import { stored, storedWhere } from '../support/branch';
import { isBackend } from '../support/chromium';
import { expect, test } from './fixtures';

async function inRoom(branch, phone) {
  const [{ parent }, teacher] = [await branch.family(), await branch.teacher()];
  const app = await phone(parent);
  await app.chatWith(/Jiho Park/);
  const roomId = roomIdOf([parent.id, teacher.id]);
  const sent = async () =>
    sortBy(await storedWhere('messages', 'senderId', parent.id), [
      'sentAt',
    ]).map(({ text, attachment }) => text ?? attachment.name);
  return { app, parent, teacher, roomId, sent };
}

/** A 4032×3024 JPEG whose Exif data says that the camera was held upright. */
async function sidewaysPhoto(page) {
  const url = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {
      width: 4032,
      height: 3024,
    }).toDataURL('image/jpeg'),
  );
  const exif = Buffer.from(
    'ffd8ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  return {
    name: 'IMG_1.jpg',
    buffer: Buffer.concat([
      exif,
      Buffer.from(url.split(',')[1], 'base64').subarray(2),
    ]),
  };
}

test('check 7: a photo sent with no network waits, and reaches the teacher on reconnecting', async ({
  branch,
  phone,
}) => {
  const { app, teacher } = await inRoom(branch, phone);
  const other = await phone(teacher);
  await app.goOffline();
  await app.press('Attach');
  await app.pick('Choose a photo', await sidewaysPhoto(app));
  await app.shows('waiting');
  await app.goOnline();
  await other.press('Chat, 1 unread');
  await other.press(/^Hana Lee Photo/);
  await other.press('Open photo');
  await expect
    .poll(() =>
      other
        .locator('img')
        .last()
        .evaluate(image => [image.naturalWidth, image.naturalHeight]),
    )
    .toEqual([1200, 1600]);
  await app.shows(/^Read · /);
  await expect
    .poll(() =>
      app.evaluate(
        async () => (await (await window.caches.open('outbox')).keys()).length,
      ),
    )
    .toBe(0);
});

test("a queued file outlives the picker's copy and a restart, and keeps its place and its name", async ({
  branch,
  phone,
}, testInfo) => {
  const { app, sent } = await inRoom(branch, phone);
  await expect.poll(app.saved).toContain('unreadBy\\":');
  await app.goOffline();
  const path = testInfo.outputPath('성적표 100%.pdf'.normalize('NFD'));
  writeFileSync(path, '%PDF-1.4');
  await app.say('First');
  await app.press('Attach');
  await app.pick('Choose a file', path);
  await app.shows('성적표 100%.pdf');
  await app.say('Last');
  await app.enter({ Message: 'Half a thought' });
  await expect.poll(app.saved).toContain('Half a thought');
  rmSync(path);
  await app.reload();
  await app.goOnline();
  await expect.poll(sent).toEqual(['First', '성적표 100%.pdf', 'Last']);
  await app.press('Chat');
  await app.press(/Draft · Half a thought/);
  await app.press(/성적표 100%.pdf/);
  expect(
    await app
      .locator('iframe')
      .evaluate(async frame => (await fetch(frame.src)).text()),
  ).toBe('%PDF-1.4');
});

test('a file that is too large or of the wrong kind is refused before upload', async ({
  branch,
  phone,
}) => {
  const { app } = await inRoom(branch, phone);
  for (const [name, size, refusal] of [
    ['big.pdf', 20 * MEGABYTE + 1, /limit of 20 MB/],
    ['setup.exe', 10, /^Only photos, PDF/],
  ]) {
    await app.press('Attach');
    await app.pick('Choose a file', { name, buffer: Buffer.alloc(size) });
    await app.shows(refusal, 'No messages yet');
  }
});

test('a web address in a message opens, and nothing else becomes a link', async ({
  branch,
  phone,
}) => {
  const { app } = await inRoom(branch, phone);
  const address = `${originOf('desk')}/mailbox?to=form`;
  const text = `Fill in (${address}). Maths.is javascript:alert(1) seatglow://payment-return file:///a <a href="x">b</a>`;
  await app.say(text);
  await app.shows(text, /^\d\d:\d\d$/);
  await expect(app.getByRole('link')).toHaveText([address]);
  const [opened] = await Promise.all([
    app.context().waitForEvent('page'),
    app.press(address, 'link'),
  ]);
  await expect(opened).toHaveURL(address);
});

test('an upload that fails stays queued until the store is back', async ({
  branch,
  phone,
}) => {
  const { app, sent } = await inRoom(branch, phone);
  await app.route('**/media', route => route.fulfill({ status: 503 }), {
    times: 2,
  });
  await app.press('Attach');
  await app.pick('Choose a file', {
    name: 'form.docx',
    buffer: Buffer.from('form'),
  });
  await app.shows('waiting');
  await expect.poll(sent).toEqual(['form.docx']);
});

test('killed after the server stored a message, the app does not send it twice', async ({
  branch,
  phone,
}) => {
  const { app, sent, roomId, teacher } = await inRoom(branch, phone);
  await app.goOffline();
  await app.say('Once');
  await expect.poll(app.saved).toContain('queuedAt');
  const queued = await app.saved();
  await app.goOnline();
  await expect.poll(sent).toEqual(['Once']);
  await app.addInitScript(
    saved => Object.assign(localStorage, JSON.parse(saved)),
    queued,
  );
  await app.reload();
  await expect.poll(app.saved).not.toContain('queuedAt');
  expect(await sent()).toEqual(['Once']);
  await expect
    .poll(async () => (await stored('chatRooms', roomId)).unread)
    .toEqual({ [teacher.id]: 1 });
});

test('a message refused for good can be deleted, and the others still send', async ({
  branch,
  phone,
}) => {
  const { app, sent, teacher } = await inRoom(branch, phone);
  await app.goOffline();
  await app.say('Too late');
  await doc('users', teacher.id).update({ active: false });
  await app.goOnline();
  await app.shows(/takes no more messages/, /^Failed/);
  await app.press('Back');
  await app.chatWith(/Branch desk/);
  await app.shows(/teachers can read this chat/);
  await app.say('Who teaches now?');
  await expect.poll(sent).toEqual(['Who teaches now?']);
  await app.press('Back');
  await app.press(/Failed · Too late/);
  await app.press('Delete');
  await app.confirm('Delete');
  await app.shows('No messages yet');
});

test('a message that is denied while its room is open is sent again, in its place', async ({
  branch,
  phone,
}) => {
  const { app, sent } = await inRoom(branch, phone);
  await app.route(
    /documents:commit/,
    route =>
      route.fulfill({
        status: 403,
        json: {
          error: { status: 'PERMISSION_DENIED', message: 'A look-up failed' },
        },
      }),
    { times: 1 },
  );
  await app.say('First');
  await app.say('Second');
  await expect.poll(sent).toEqual(['First', 'Second']);
});

test('messages that reach an open room in the background stay unread until the app returns', async ({
  branch,
  phone,
}) => {
  const { app, parent, teacher, roomId } = await inRoom(branch, phone);
  const unread = async () => (await stored('chatRooms', roomId)).unread;
  await app.setVisible(false);
  for (const text of ['One', 'Two']) {
    await writeMessage({ roomId, senderId: teacher.id, text }, Date.now());
  }
  await expect(app).toHaveTitle('(2) Seatglow');
  expect(await unread()).toEqual({ [parent.id]: 2 });
  await app.setVisible(true);
  await expect.poll(unread).toEqual({});
});

test("signing out warns of unsent messages, and the next member gets nothing of the last one's", async ({
  branch,
  phone,
}) => {
  const { app, parent, teacher, sent } = await inRoom(branch, phone);
  await expect
    .poll(() => storedWhere('deviceTokens', 'userId', parent.id))
    .toHaveLength(1);
  const [{ token }] = await storedWhere('deviceTokens', 'userId', parent.id);
  const owners = async () =>
    (await storedWhere('deviceTokens', 'token', token)).map(
      ({ userId }) => userId,
    );
  await app.goOffline();
  await app.say('Private');
  await app.press('Back');
  await app.press(/^More/);
  await app.press('Sign out');
  await app.shows('1 message has not been sent. Signing out deletes it.');
  await app.confirm('Sign out');
  await app.goOnline();
  await app.signIn(teacher);
  await expect.poll(owners).toEqual([teacher.id]);
  for (const [member, id, title] of [
    [teacher, 'a', 'Own'],
    [teacher, 'a', 'Repeated'],
    [parent, 'b', 'Foreign'],
  ]) {
    await localPush(originOf('desk')).send(member.id, 'chat', {
      id,
      token,
      title,
      body: '',
      target: {},
    });
  }
  await app.shows('Own');
  await app.waitForResponse('**/push/take');
  await app.waitForResponse('**/push/take');
  expect(await app.locator('.notification').textContent()).toBe('Own');
  expect([await sent(), await app.saved()]).toEqual([
    [],
    expect.not.stringContaining('Private'),
  ]);
  await app.signOut();
  await expect.poll(owners).toEqual([]);
});

test('after the server ends a sign-in, unsent messages go out when their writer is back', async ({
  branch,
  phone,
}) => {
  const { app, parent, sent } = await inRoom(branch, phone);
  await app.goOffline();
  await app.say('Still here');
  await delay(SECOND);
  await doc('users', parent.id).update({
    validSince: epochSeconds(Date.now()),
  });
  await app.goOnline();
  await app.shows('Please sign in again.');
  await app.signIn(parent);
  await expect.poll(sent).toEqual(['Still here']);
});

test('200 messages arrive once each and in order, through cuts and restarts', async ({
  branch,
  phone,
}) => {
  // The emulator runs every open query again at each message, which takes minutes on two busy cores.
  test.setTimeout(10 * MINUTE);
  const { app, sent } = await inRoom(branch, phone);
  const texts = range(200).map(number => `No. ${number}`);
  for (const [round, some] of chunk(texts, 20).entries()) {
    await (round % 2 ? app.goOffline() : app.goOnline());
    for (const text of some) {
      await app.locator('textarea').fill(text);
      await app.locator('[aria-label=Send]').dispatchEvent('click');
    }
    await app.shows(some.at(-1));
    await app.goOnline();
    await app.reload();
    await app.press(/^Chat/);
    await app.press(/^Jiho Park/);
  }
  await expect.poll(sent, { timeout: 6 * MINUTE }).toEqual(texts);
});

test('a message that signing out deleted is not sent when its writer signs in again', async ({
  branch,
  phone,
}) => {
  const { app, parent, sent } = await inRoom(branch, phone);
  await app.route(isBackend, route => route.abort());
  await app.say('Private');
  await app.goOffline();
  await app.press('Back');
  await app.signOut();
  await app.goOnline();
  await app.signIn(parent);
  await app.chatWith(/Jiho Park/);
  await app.say('Later');
  await expect.poll(sent).toEqual(['Later']);
});
