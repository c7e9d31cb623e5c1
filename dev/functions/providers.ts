import type { Providers } from '../../functions/src/common/context';
import { API_KEY, originOf } from '../addresses';
import { deskClient } from '../stand-ins/client';
import { standInGateway } from '../stand-ins/gateway-adapter';
import { localPush } from '../stand-ins/local-push';

/** The server's stand-in providers, each a client of the stand-in server at `origin`. */
export function standInProviders(
  origin = originOf('desk'),
): Required<Providers> {
  const post = deskClient(origin);
  return {
    identity: {
      origin: `${originOf('auth')}/identitytoolkit.googleapis.com`,
      apiKey: () => API_KEY,
    },
    mail: { send: mail => post('/mailbox', mail) },
    sms: { send: sms => post('/mailbox', sms) },
    push: localPush(origin),
    gateway: standInGateway(origin),
    media: {
      removeUploads: (uploaderId, keys) =>
        post('/media/remove', { uploaderId, keys }),
    },
  };
}
