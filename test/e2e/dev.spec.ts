import { SAMPLE_PASSWORD } from '../../dev/seed/people';
import { seed } from '../../dev/seed/seed';
import { deskRoutes } from '../../dev/stand-ins/desk';
import { startStandIns } from '../../dev/stand-ins/server';
import { noonZone } from '../support/times';
import { test } from './fixtures';

test("the README's first steps: the sample parent sees a tap from the dev desk", async ({
  phone,
}) => {
  test.slow();
  const standIns = await startStandIns(0);
  standIns.app.use(deskRoutes(standIns, await seed(Date.now(), noonZone())));
  const [app, desk] = [await phone(), await phone()];
  await app.signIn({ login: 'parent' }, SAMPLE_PASSWORD);
  await app.shows('Minjun Kim');
  await app.lacks('In room');
  await desk.goto(standIns.origin);
  await desk.getByRole('row', { name: /^0001/ }).getByText('Tap in').click();
  await app.shows('In room');
  standIns.stop();
});
