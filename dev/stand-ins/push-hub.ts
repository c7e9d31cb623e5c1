import { json, Router } from 'express';
import type { PushMessage } from '../../domain/push/model';

/** Takes the place of a push vendor. Each installation polls for the messages to its token. */
export function createPushHub() {
  const sent: PushMessage[] = [];
  const waiting = new Map<string, PushMessage[]>();
  const routes = Router()
    .use(json())
    .post('/register', ({ body: { token } }, response) => {
      waiting.set(token, waiting.get(token) ?? []);
      response.sendStatus(204);
    })
    .post('/send', ({ body }, response) => {
      const queue = waiting.get(body.token);
      if (queue) {
        queue.push(body);
        sent.push(body);
      }
      response.json(queue ? 'sent' : 'unknownToken');
    })
    .post('/take', ({ body }, response) =>
      response.json(waiting.get(body.token)?.splice(0) ?? []),
    );
  return { sent, routes };
}
