import { MINUTE } from '../domain/common/calendar';
import { jobs } from '../functions/src/jobs';
import { functionUrl, originOf } from './addresses';
import { connectAdmin, contextAt } from './functions/in-process';
import { seed } from './seed/seed';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './seed/people';
import { startBackend } from './stack/backend';
import { serveWithReloading } from './stack/browser-app';
import { EMULATOR_LOG } from './stack/emulators';
import { runCommand } from './stack/lifetime';
import { deskRoutes } from './stand-ins/desk';

// The emulator starts a function's process on its first request.
const warm = (name: string) => fetch(functionUrl(name), { method: 'OPTIONS' });

runCommand(async () => {
  console.log('Starting the emulators…');
  const standIns = await startBackend({ watch: true });

  console.log('Making sample branches…');

  connectAdmin();
  const [sample] = await Promise.all([
    seed(Date.now()),
    serveWithReloading(),
    ...['terminalEvents', 'signInWithId'].map(warm),
  ]);
  standIns.app.use(deskRoutes(standIns, sample));

  setInterval(() => {
    Object.values(jobs).forEach(({ run }) =>
      run(contextAt(Date.now())).catch(console.error),
    );
  }, MINUTE);

  console.log(`
Seatglow is ready.

  App        ${originOf('app')}
  Dev desk   ${originOf('desk')}   (door terminal, mailbox, pushes)
  Terminal   ${functionUrl('terminalEvents')}
  Its key    ${sample.terminalKey}
  Log        ${EMULATOR_LOG}

Sample logins, all with the password ${SAMPLE_PASSWORD}
${SAMPLE_LOGINS.map(({ login, who }) => `  ${login.padEnd(10)} ${who}`).join('\n')}

Ctrl-C stops everything.`);
  return new Promise(() => {});
});
