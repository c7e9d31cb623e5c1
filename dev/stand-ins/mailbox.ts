import { json, Router } from 'express';

interface Letter {
  to: string;
  subject?: string;
  text: string;
}

/** Takes the place of a mail vendor and an SMS vendor. */
export function createMailbox() {
  const letters: Letter[] = [];
  const routes = Router()
    .post('/', json(), ({ body }, response) => {
      letters.push(body);
      response.sendStatus(204);
    })
    .get('/', ({ query }, response) =>
      response.json(letters.filter(({ to }) => to === query.to)),
    );
  return { letters, routes };
}
