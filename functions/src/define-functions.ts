import { mapValues } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import {
  onDocumentWritten,
  type DocumentSnapshot,
} from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type Request,
} from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { calls, FUNCTIONS_REGION, type CallName } from '../../domain/calls';
import { HOUR } from '../../domain/common/calendar';
import { fromStored } from '../../domain/common/instants';
import { Refusal, REFUSALS } from '../../domain/common/refusal';
import { answerCall } from './answer-call';
import { answerTerminal } from './attendance/terminal-endpoint';
import type { Context, Providers } from './common/context';
import { logFailure } from './common/failures';
import type { Endpoint } from './common/http';
import type { Change } from './common/trigger';
import { jobs } from './jobs';
import { answerGateway } from './meals/webhook';
import { triggers } from './triggers';

// Google's front end appends the address that it saw; earlier entries are the caller's own words.
const addressOf = (request: Request) =>
  request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? request.ip ?? '';

/** The platform logs what a function throws, so it gets an error with no words of the cause. */
const failedAt = (task: string) => (error: unknown) => {
  logFailure(task, error);
  throw new Error('To be tried again.');
};

const storedIn = (snapshot?: DocumentSnapshot) =>
  snapshot?.exists
    ? fromStored<never>(snapshot.id, snapshot.data()!)
    : undefined;

/** The whole backend as Cloud Functions, around the providers that an entry hands in. */
export function defineFunctions(providers: Providers) {
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB' });
  const context = (): Context => ({ now: Date.now(), providers });

  const callable = (name: CallName) =>
    onCall(async ({ data, auth, rawRequest }) => {
      try {
        return await answerCall(
          name,
          data,
          auth && { uid: auth.uid, auth_time: auth.token.auth_time },
          { ...context(), address: addressOf(rawRequest) },
        );
      } catch (error) {
        if (error instanceof Refusal) {
          const { reason, facts, message } = error;
          throw new HttpsError(REFUSALS[reason], message, { reason, facts });
        }
        logFailure(name, error);
        throw new HttpsError('internal', 'The request could not be finished.');
      }
    });

  const endpoint = (name: string, answer: Endpoint) =>
    onRequest(async (request, response) => {
      if (request.method !== 'POST') {
        response.status(405).set('Allow', 'POST').json({ error: 'Use POST.' });
        return;
      }
      try {
        const { status, body } = await answer(request, context());
        response.status(status).json(body);
      } catch (error) {
        logFailure(name, error);
        response
          .status(503)
          .json({ error: 'Not finished. Send the same request again.' });
      }
    });

  const trigger = (
    name: string,
    follow: (change: Change<never>, context: Context) => Promise<unknown>,
  ) =>
    onDocumentWritten(
      { document: `${name}/{id}`, retry: true, timeoutSeconds: 300 },
      async ({ data, time }) => {
        const now = Date.parse(time);
        // A retry goes on for a day, but a push that late is no longer news.
        const push = Date.now() - now < HOUR ? providers.push : undefined;
        await follow(
          { before: storedIn(data?.before), after: storedIn(data?.after) },
          { now, providers: { ...providers, push } },
        ).catch(failedAt(`Following ${name}`));
      },
    );

  return {
    ...mapValues(calls, (_, name) => callable(name)),
    ...mapValues(jobs, ({ schedule, run }, name) =>
      onSchedule({ schedule, timeoutSeconds: 300 }, () =>
        run(context()).catch(failedAt(name)),
      ),
    ),
    ...Object.fromEntries(
      Object.entries(triggers).map(([name, follow]) => [
        `${name}Written`,
        trigger(name, follow),
      ]),
    ),
    terminalEvents: endpoint('terminalEvents', answerTerminal),
    paymentWebhook: endpoint('paymentWebhook', answerGateway),
  };
}
