import { createServer } from 'node:net';
import which from 'which';
import { HOST, PORTS } from '../addresses';

/** A failure that one line explains. */
export class SetupError extends Error {}

export function requireProgram(names: string[], advice: string) {
  const found = names
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) {
    throw new SetupError(`${names[0]} was not found. ${advice}`);
  }
  return found;
}

export const findChromium = () =>
  requireProgram(
    process.env.CHROMIUM
      ? [process.env.CHROMIUM]
      : ['chromium', 'chromium-browser', 'google-chrome'],
    'Install Chromium, or set CHROMIUM to its path.',
  );

export const requireFreePort = (service: keyof typeof PORTS) =>
  new Promise((resolve, reject) => {
    const probe = createServer()
      .once('error', () =>
        reject(
          new SetupError(
            `Port ${PORTS[service]} (${service}) is busy. Stop what is using it and try again.`,
          ),
        ),
      )
      .listen(PORTS[service], HOST, () => probe.close(resolve));
  });
