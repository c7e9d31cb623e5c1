/** @jsxRuntime automatic */
import { sortBy } from 'es-toolkit';
import { Router, urlencoded } from 'express';
import { whereaboutsOf } from '../../domain/attendance/presence';
import { branchDateAt } from '../../domain/branch/hours';
import { branchOf, enrolledAt } from '../../functions/src/branch/lookups';
import { list } from '../../functions/src/common/store';
import en from '../../src/i18n/locales/en.json';
import { functionUrl, originOf } from '../addresses';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../seed/people';
import { htmlPage, Table } from './page';
import type { StandIns } from './server';

const newest = <T,>(items: T[]) => items.slice(-10).reverse();

async function doorRows(branchId: string) {
  const [branch, students] = await Promise.all([
    branchOf({ branchId }),
    list(enrolledAt(branchId)),
  ]);
  const now = Date.now();
  return sortBy(students, ['badge']).map(({ badge, name, live }) => [
    badge,
    name,
    en.whereabouts[whereaboutsOf(live, branchDateAt(branch, now), now)],
    <form method="post" action="/tap">
      <input type="hidden" name="badge" value={badge} />
      <button name="direction" value="in">
        Tap in
      </button>
      <button name="direction" value="out">
        Tap out
      </button>
    </form>,
  ]);
}

/** The developer's front page. Its door terminal posts to the real function. */
export function deskRoutes(
  { mailbox, push }: StandIns,
  { branchId, terminalKey }: { branchId: string; terminalKey: string },
) {
  return Router()
    .get('/', async (_, response) =>
      response.send(
        htmlPage(
          'Seatglow dev desk',
          <>
            <p>
              <a href={originOf('app')}>Open the app</a>. Tabs share one
              sign-in, so use a private window for a second role.
            </p>
            <Table
              title="Sample logins"
              rows={SAMPLE_LOGINS.map(({ login, who }) => [
                <code>{login}</code>,
                <code>{SAMPLE_PASSWORD}</code>,
                who,
              ])}
            />
            <Table title="Door terminal" rows={await doorRows(branchId)} />
            <Table
              title="Mail and SMS"
              rows={newest(mailbox.letters).map(({ to, text }) => [to, text])}
            />
            <Table
              title="Pushes"
              rows={newest(push.sent).map(({ category, title, body }) => [
                category,
                title,
                body,
              ])}
            />
          </>,
        ),
      ),
    )
    .get('/terminal-key', (_, response) =>
      response.type('text').send(terminalKey),
    )
    .post('/tap', urlencoded(), async ({ body }, response) => {
      const answer = await fetch(functionUrl('terminalEvents'), {
        method: 'POST',
        headers: {
          authorization: `Bearer ${terminalKey}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({
          events: [{ ...body, at: new Date().toISOString() }],
        }),
      });
      return answer.ok
        ? response.redirect(303, '/')
        : response.status(answer.status).json(await answer.json());
    });
}
