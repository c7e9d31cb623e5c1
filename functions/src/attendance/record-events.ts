import { chunk, groupBy, isEqual, uniqBy } from 'es-toolkit';
import {
  judgeEvent,
  MAX_TAPS_A_DAY,
  type DoorEvent,
} from '../../../domain/attendance/door-event';
import {
  dailyStatId,
  type HoldReason,
  type TerminalEvent,
} from '../../../domain/attendance/model';
import { tapKey, type TapOutcome } from '../../../domain/attendance/replay';
import { branchDateAt } from '../../../domain/branch/hours';
import type { Branch } from '../../../domain/branch/model';
import { badgeId } from '../branch/badges';
import { idFrom } from '../common/ids';
import {
  collection,
  doc,
  list,
  readById,
  transact,
  type Transaction,
} from '../common/store';
import { openDayBook } from './day-book';

/** Few enough that a batch does not hold the whole branch's locks at once. */
const BADGES_A_TRANSACTION = 100;

export type EventOutcome =
  { outcome: TapOutcome } | { outcome: 'held'; reason: HoldReason };

type Upload = DoorEvent & { terminalId: string };

async function recordTogether(
  tx: Transaction,
  branch: Branch,
  uploads: (Upload & { id: string })[],
  now: number,
) {
  const [badges, stored] = await Promise.all([
    readById(
      'badges',
      uploads.map(({ badge }) => badgeId(branch.id, badge)),
      tx,
    ),
    readById(
      'terminalEvents',
      uploads.map(({ id }) => id),
      tx,
    ),
  ]);

  // An event sent again is judged by when it first came, so its verdict stands.
  const events = uploads.map((upload): TerminalEvent => {
    const first = stored.get(upload.id) ?? {
      ...upload,
      branchId: branch.id,
      receivedAt: now,
      needsLook: true,
    };
    const holders = badges.get(badgeId(branch.id, upload.badge))?.holders ?? [];
    return { ...first, ...judgeEvent(first.at, first.receivedAt, holders) };
  });

  const counted = events.flatMap(event =>
    event.studentId && !event.held
      ? [
          {
            event,
            studentId: event.studentId,
            date: branchDateAt(branch, event.at),
          },
        ]
      : [],
  );
  const book = await openDayBook(tx, branch, counted, now);
  const outcomes = new Map<string, EventOutcome>();

  for (const entries of Object.values(
    groupBy(counted, ({ studentId, date }) => dailyStatId(studentId, date)),
  )) {
    const day = entries[0]!;
    const dayEvents = entries.map(({ event }) => event);
    const fresh = dayEvents.filter(({ id }) => stored.get(id)?.held !== null);
    const room = MAX_TAPS_A_DAY - (book.stored(day)?.taps.length ?? 0);
    fresh.splice(room).forEach(event => (event.held = 'tooMany'));
    const taps = book.rebuild(day, {
      taps: fresh.map(({ direction, at }) => ({ direction, at })),
    });
    dayEvents.forEach(event =>
      outcomes.set(event.id, { outcome: taps.get(tapKey(event))! }),
    );
  }

  for (const event of events) {
    if (event.held) {
      outcomes.set(event.id, { outcome: 'held', reason: event.held });
    } else {
      event.needsLook = false;
    }
    if (!isEqual(event, stored.get(event.id))) {
      tx.set(doc('terminalEvents', event.id), event);
    }
  }
  return [...outcomes];
}

/** Stores events and rebuilds the days that they touch. Gives their outcomes, in order. */
export async function recordEvents(
  branch: Branch,
  uploads: Upload[],
  now: number,
) {
  const events = uploads.map(upload => ({
    ...upload,
    id: idFrom(branch.id, upload.badge, upload.direction, upload.at),
  }));
  const byBadge = groupBy(
    uniqBy(events, ({ id }) => id),
    ({ badge }) => `badge ${badge}`,
  );
  const results = await Promise.all(
    chunk(Object.values(byBadge), BADGES_A_TRANSACTION).map(groups =>
      transact(tx => recordTogether(tx, branch, groups.flat(), now)),
    ),
  );
  const outcomes = new Map(results.flat());
  return events.map(({ id }) => outcomes.get(id)!);
}

/** Judges these badges' held events again, now that the badges have holders. */
export async function countHeldEvents(
  branch: Branch,
  badges: string[],
  now: number,
) {
  const held = collection('terminalEvents')
    .where('branchId', '==', branch.id)
    .where('studentId', '==', null);
  const events = await Promise.all(
    chunk(badges, 30).map(some => list(held.where('badge', 'in', some))),
  );
  await recordEvents(branch, events.flat(), now);
}
