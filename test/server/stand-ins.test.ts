import { signedWebhook } from '../../dev/stand-ins/gateway';
import { localMedia } from '../../dev/stand-ins/local-media';
import { localPush } from '../../dev/stand-ins/local-push';
import {
  gatewayContract,
  mediaContract,
  messengerContract,
  pushContract,
} from '../contracts/providers';
import { holdWebhooks } from '../support/payments';
import { withStandIns } from '../support/stand-ins';

const desk = withStandIns();

describe.each([
  ['mail', 'hana@example.com'],
  ['sms', '+821012345678'],
])('%s', (kind, to) =>
  messengerContract(() => ({
    service: desk.providers[kind],
    to,
    received: () => desk.mailbox.letters.map(({ text }) => text),
  })),
);

describe('push', () =>
  pushContract(() => ({
    receiver: localPush(desk.origin),
    sender: desk.providers.push,
  })));

describe('media', () =>
  mediaContract(() => ({
    eraser: desk.providers.media,
    uriOf: bytes => URL.createObjectURL(new Blob([bytes])),
    storeOf: memberId =>
      localMedia(
        desk.origin,
        () => memberId,
        async ({ url, headers, file }) => {
          const response = await fetch(url, {
            method: 'POST',
            headers,
            body: await (await fetch(file.uri)).blob(),
          });
          return { status: response.status, body: await response.text() };
        },
      ),
  })));

describe('the gateway', () =>
  gatewayContract(() => {
    const { webhooks } = holdWebhooks(desk);
    return {
      gateway: desk.providers.gateway,
      pay: url =>
        fetch(url, {
          method: 'POST',
          body: new URLSearchParams({ choice: 'approve' }),
        }),
      lastWebhook() {
        const { body, headers } = signedWebhook(webhooks.at(-1));
        return { rawBody: Buffer.from(body), headers };
      },
    };
  }));
