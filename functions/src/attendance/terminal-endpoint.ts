import { z } from 'zod';
import { doorEvent, MAX_BATCH } from '../../../domain/attendance/door-event';
import type { Terminal } from '../../../domain/branch/model';
import { MINUTE } from '../../../domain/common/calendar';
import { badgeDoc } from '../branch/badges';
import { claimOf } from '../branch/terminal-keys';
import type { Endpoint } from '../common/http';
import { createShelf } from '../common/shelf';
import { doc } from '../common/store';
import { firstFault } from '../common/validation';
import { recordEvents } from './record-events';

const UNAUTHORIZED = {
  status: 401,
  body: { error: 'The terminal key is missing, wrong or disabled.' },
};
const TOO_MANY = {
  status: 413,
  body: {
    field: 'events',
    error: `events: Send at most ${MAX_BATCH} in one request`,
  },
};

const batch = z.object({ events: z.array(z.unknown()) });

/** The good events, each event's fault if it has one, and the answer to a body that is of no use. */
function readBody(body: unknown) {
  const { data, error } = batch.safeParse(body);
  if (error || data.events.length > MAX_BATCH) {
    return {
      events: [],
      faults: [],
      refusal: error ? { status: 400, body: firstFault(error) } : TOO_MANY,
    };
  }
  const parsed = data.events.map(event => doorEvent.safeParse(event));
  const events = parsed.flatMap(event => event.data ?? []);
  const faults = parsed.map(
    (event, index) => event.error && firstFault(event.error, ['events', index]),
  );
  return {
    events,
    faults,
    refusal: events.length === 0 &&
      faults[0] && { status: 400, body: faults[0] },
  };
}

// At most once a minute, so that a rush does not queue on one document.
async function noteHeardFrom({ id, lastSeenAt }: Terminal, now: number) {
  if (now - (lastSeenAt ?? 0) >= MINUTE) {
    await doc('terminals', id).update({ lastSeenAt: new Date(now) });
  }
}

/** The door terminals' HTTP interface, as docs/terminals.md gives it. */
export const answerTerminal: Endpoint = async ({ headers, body }, { now }) => {
  const claim = claimOf(headers.authorization);
  if (!claim) {
    return UNAUTHORIZED;
  }
  const { events, faults, refusal } = readBody(body);

  // Most requests hold one tap, so its badge comes along with the key's check.
  const shelf = createShelf();
  const [terminalDoc, branchDoc] = [
    doc('terminals', claim.terminalId),
    doc('branches', claim.branchId),
  ];
  await shelf.fetch([
    terminalDoc,
    branchDoc,
    ...events.slice(0, 1).map(({ badge }) => badgeDoc(claim.branchId, badge)),
  ]);
  const [terminal, branch] = [shelf.get(terminalDoc), shelf.get(branchDoc)];
  if (!terminal || !branch || !claim.opens(terminal)) {
    return UNAUTHORIZED;
  }
  if (refusal) {
    return refusal;
  }

  const uploads = events.map(event => ({ ...event, terminalId: terminal.id }));
  const [outcomes] = await Promise.all([
    recordEvents(branch, uploads, now, shelf),
    noteHeardFrom(terminal, now),
  ]);
  const results = faults.map(fault =>
    fault ? { outcome: 'invalid', ...fault } : outcomes.shift(),
  );
  return { status: 200, body: { results } };
};
