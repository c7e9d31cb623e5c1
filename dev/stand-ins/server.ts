import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { HOST } from '../addresses';
import { createGateway } from './gateway';
import { gatewayRoutes } from './gateway-routes';
import { createMailbox } from './mailbox';
import { createMediaHub } from './media-hub';
import { createPushHub } from './push-hub';

/** One server holds what the stand-ins share between processes and devices. */
export async function startStandIns(port: number) {
  const mailbox = createMailbox();
  const gateway = createGateway();
  const push = createPushHub();
  const media = createMediaHub();
  /** Path prefixes that answer 503, as a vendor's outage would. */
  const outages = new Set<string>();

  const app = express()
    .use(cors({ origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/ }))
    .use(({ path }, response, next) =>
      [...outages].some(prefix => path.startsWith(prefix))
        ? response.sendStatus(503)
        : next(),
    )
    .use('/mailbox', mailbox.routes)
    .use('/gateway', gatewayRoutes(gateway))
    .use('/push', push.routes)
    .use('/media', media.routes);

  const server = app.listen(port, HOST);
  await once(server, 'listening');
  return {
    app,
    origin: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    outages,
    mailbox,
    push,
    media,
    gateway,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
