import { z } from 'zod';
import { doorEvent, MAX_BATCH } from '../../../domain/attendance/door-event';
import type { Terminal } from '../../../domain/branch/model';
import { MINUTE } from '../../../domain/common/calendar';
import { identifyTerminal } from '../branch/terminal-keys';
import type { Endpoint } from '../common/http';
import { doc } from '../common/store';
import { firstFault } from '../common/validation';
import { recordEvents } from './record-events';

const batch = z.object({ events: z.array(z.unknown()) });

// At most once a minute, so that a rush does not queue on one document.
async function noteHeardFrom({ id, lastSeenAt }: Terminal, now: number) {
  if (now - (lastSeenAt ?? 0) >= MINUTE) {
    await doc('terminals', id).update({ lastSeenAt: new Date(now) });
  }
}

/** The door terminals' HTTP interface, as docs/terminals.md gives it. */
export const answerTerminal: Endpoint = async ({ headers, body }, { now }) => {
  const sender = await identifyTerminal(headers.authorization);
  if (!sender) {
    return {
      status: 401,
      body: { error: 'The terminal key is missing, wrong or disabled.' },
    };
  }
  const parsed = batch.safeParse(body);
  if (!parsed.success) {
    return { status: 400, body: firstFault(parsed.error) };
  }
  if (parsed.data.events.length > MAX_BATCH) {
    return {
      status: 413,
      body: {
        field: 'events',
        error: `events: Send at most ${MAX_BATCH} in one request`,
      },
    };
  }

  const events = parsed.data.events.map(event => doorEvent.safeParse(event));
  const faults = events.map(
    ({ error }, index) => error && firstFault(error, ['events', index]),
  );
  const uploads = events.flatMap(({ data }) =>
    data ? [{ ...data, terminalId: sender.terminal.id }] : [],
  );
  if (uploads.length === 0 && faults[0]) {
    return { status: 400, body: faults[0] };
  }

  const [outcomes] = await Promise.all([
    recordEvents(sender.branch, uploads, now),
    noteHeardFrom(sender.terminal, now),
  ]);
  const results = faults.map(fault =>
    fault ? { outcome: 'invalid', ...fault } : outcomes.shift(),
  );
  return { status: 200, body: { results } };
};
