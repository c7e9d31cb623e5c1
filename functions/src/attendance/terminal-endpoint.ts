import { z } from 'zod';
import { doorEvent, MAX_BATCH } from '../../../domain/attendance/door-event';
import type { Terminal } from '../../../domain/branch/model';
import { MINUTE } from '../../../domain/common/calendar';
import { claimOf } from '../branch/terminal-keys';
import type { Endpoint } from '../common/http';
import { createShelf } from '../common/shelf';
import { doc, transact, type Transaction } from '../common/store';
import { firstFault } from '../common/validation';
import { likelyDocs, recordEvents } from './record-events';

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

  const [terminalDoc, branchDoc] = [
    doc('terminals', claim.terminalId),
    doc('branches', claim.branchId),
  ];

  const take = async (tx?: Transaction) => {
    const shelf = createShelf(tx);
    await shelf.fetch([
      terminalDoc,
      branchDoc,
      ...(tx ? likelyDocs(claim.branchId, events[0]!) : []),
    ]);
    const [terminal, branch] = [shelf.get(terminalDoc), shelf.get(branchDoc)];
    if (!terminal || !branch || !claim.opens(terminal)) {
      return null;
    }
    const uploads = events.map(event => ({
      ...event,
      terminalId: terminal.id,
    }));
    return {
      terminal,
      outcomes: await recordEvents(branch, uploads, now, shelf),
    };
  };

  // Most requests hold one tap. Its key is checked in its own transaction: one commit,
  // and one round of reads once this instance has seen the badge.
  const taken = await (events.length === 1 ? transact(take) : take());
  if (!taken) {
    return UNAUTHORIZED;
  }
  await noteHeardFrom(taken.terminal, now);
  const results = faults.map(fault =>
    fault ? { outcome: 'invalid', ...fault } : taken.outcomes.shift(),
  );
  return refusal || { status: 200, body: { results } };
};
