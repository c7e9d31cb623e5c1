import { MINUTE } from '../../domain/common/calendar';
import { isBackend } from '../support/chromium';
import { expect, test } from './fixtures';

const BANNER = /^Offline — last updated \d\d:\d\d$/;

async function cachedPhone(branch, phone) {
  const student = await branch.student();
  await branch.tap(student, 'in 08:50, out 10:20, in 11:00');
  const app = await phone(student);
  await expect.poll(app.saved).toContain('studentName');
  return { app, student };
}

test('Home and Stats open from the phone after a restart offline, and catch up by themselves', async ({
  branch,
  phone,
}) => {
  const { app, student } = await cachedPhone(branch, phone);
  await app.goOffline();
  await app.shows(BANNER);

  await app.reload();
  await app.shows(BANNER, 'In room');
  const banner = await app.text(BANNER).textContent();
  const frozen = await app.text(/^\d h \d\d min$/).textContent();

  await app.clock.setSystemTime(Date.now() + 30 * MINUTE);
  await app.reload();
  await app.shows(banner, frozen);
  await app.press('Stats');
  await app.shows(BANNER, '08:50–10:20', '11:00–');
  await branch.tap(student, 'out 11:30');
  await app.goOnline();
  await app.shows('120 min');
  await app.lacks(/^Offline/);
});

test('on a network that hangs, the cached Home waits for nothing', async ({
  branch,
  phone,
}) => {
  const { app } = await cachedPhone(branch, phone);
  await app.route(isBackend, () => {});
  await app.reload();
  await expect(app.text('In room')).toBeVisible({ timeout: 8000 });
  await expect(app.text(BANNER)).toBeVisible({ timeout: 8000 });
});

test('the next member on a phone sees nothing of a fetch that the last one left under way', async ({
  branch,
  phone,
}) => {
  const { app } = await cachedPhone(branch, phone);
  const next = await branch.student({ name: 'Sua Yoon' });
  let held = [];
  await app.route(/\/Listen\//, route =>
    held ? held.push(route) : route.continue(),
  );
  await app.press('Stats');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await app.signOut();
  await app.signIn(next);
  const late = held;
  held = null;
  await Promise.all(late.map(route => route.continue()));
  await app.shows('Sua Yoon', 'Not arrived today');
  await expect.poll(app.saved).toContain('hasAttended');
  expect(await app.saved()).not.toContain('Minjun');
});
