import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { HOST } from '../addresses';
import { createMailbox } from './mailbox';

/** One server holds what the stand-ins share between processes and devices. */
export async function startStandIns(port: number) {
  const mailbox = createMailbox();
  /** Path prefixes that answer 503, as a vendor's outage would. */
  const outages = new Set<string>();

  const app = express()
    .use(cors({ origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/ }))
    .use(({ path }, response, next) =>
      [...outages].some(prefix => path.startsWith(prefix))
        ? response.sendStatus(503)
        : next(),
    )
    .use('/mailbox', mailbox.routes);

  const server = app.listen(port, HOST);
  await once(server, 'listening');
  return {
    app,
    origin: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    outages,
    mailbox,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
