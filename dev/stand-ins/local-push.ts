import type { PushMessage } from '../../domain/push/model';
import type { PushService } from '../../domain/push/push-service';
import { deskClient } from './client';

const POLL_EVERY = 700;

/** A PushService over the stand-in server. Handlers fire in this process, so only while it runs. */
export function localPush(origin: string): PushService {
  const post = deskClient(origin);
  let token: string | undefined;
  return {
    async register(registered) {
      token = registered;
      await post('/push/register', { token });
    },
    onMessage(handler) {
      const timer = setInterval(async () => {
        const messages = token
          ? await post<PushMessage[]>('/push/take', { token }).catch(() => [])
          : [];
        for (const message of messages) {
          await handler(message);
        }
      }, POLL_EVERY);
      return () => clearInterval(timer);
    },
    send: (userId, category, payload) =>
      post('/push/send', { ...payload, userId, category }),
  };
}
