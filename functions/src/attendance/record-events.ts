import { chunk, groupBy, isEqual, uniqBy } from 'es-toolkit';
import {
  holderAt,
  holdReason,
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
import type { BadgeHolder, Branch } from '../../../domain/branch/model';
import { badgeDoc } from '../branch/badges';
import { idFrom } from '../common/ids';
import { createShelf } from '../common/shelf';
import {
  collection,
  doc,
  listWhereIn,
  transact,
  type Transaction,
} from '../common/store';
import { dayDocs, openDayBook, type StudentDay } from './day-book';
import { likelyDay, noteHolder } from './likely-days';

/** Few enough that a batch does not hold the whole branch's locks at once. */
const BADGES_A_TRANSACTION = 100;

export type EventOutcome =
  { outcome: TapOutcome } | { outcome: 'held'; reason: HoldReason };

type Upload = DoorEvent & { terminalId: string };

interface Traced {
  id: string;
  upload: Upload;
  holders: BadgeHolder[];
  /** Null when nobody held the badge at the event's time. */
  day: StudentDay | null;
}

const eventId = (branchId: string, { badge, direction, at }: DoorEvent) =>
  idFrom(branchId, badge, direction, at);

/** The documents that an event will probably need. */
export function likelyDocs(branchId: string, event: DoorEvent) {
  const day = likelyDay(branchId, event);
  return [
    badgeDoc(branchId, event.badge),
    doc('terminalEvents', eventId(branchId, event)),
    ...(day ? dayDocs(day) : []),
  ];
}

async function recordTogether(
  tx: Transaction,
  branch: Branch,
  traced: Traced[],
  now: number,
  shelf = createShelf(tx),
) {
  const days = traced.flatMap(({ day }) => day ?? []);

  await shelf.fetch([
    ...traced.map(({ id }) => doc('terminalEvents', id)),
    ...days.flatMap(dayDocs),
  ]);
  const book = await openDayBook(tx, branch, days, now, shelf);

  const entries = traced.map(({ id, upload, holders, day }) => {
    const stored = shelf.get(doc('terminalEvents', id));
    // An event sent again is judged by when it first came, so its verdict stands.
    const first = stored ?? {
      ...upload,
      id,
      branchId: branch.id,
      receivedAt: now,
      needsLook: true,
    };
    const isErased = day && !book.student(day.studentId);
    const event: TerminalEvent = {
      ...first,
      studentId: day && !isErased ? day.studentId : null,
      held: holdReason(first, isErased ? [] : holders),
    };
    return { stored, event, day };
  });

  const outcomes = new Map<string, EventOutcome>();
  const counted = entries.flatMap(({ day, ...entry }) =>
    day && !entry.event.held ? { ...entry, day } : [],
  );
  for (const sameDay of Object.values(
    groupBy(counted, ({ day }) => dailyStatId(day.studentId, day.date)),
  )) {
    const { day } = sameDay[0]!;
    const fresh = sameDay
      .filter(({ stored }) => stored?.held !== null)
      .map(({ event }) => event);
    const room = MAX_TAPS_A_DAY - (book.stored(day)?.taps.length ?? 0);
    fresh.splice(room).forEach(event => (event.held = 'tooMany'));
    const taps = book.rebuild(day, {
      taps: fresh.map(({ direction, at }) => ({ direction, at })),
    });
    sameDay.forEach(({ event }) =>
      outcomes.set(event.id, { outcome: taps.get(tapKey(event))! }),
    );
  }

  for (const { event, stored } of entries) {
    if (event.held) {
      outcomes.set(event.id, { outcome: 'held', reason: event.held });
    } else {
      event.needsLook = false;
    }
    if (!isEqual(event, stored)) {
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
  shelf = createShelf(),
) {
  await shelf.fetch(uploads.map(({ badge }) => badgeDoc(branch.id, badge)));
  const traced = uploads.map((upload): Traced => {
    const { badge, at } = upload;
    const holders = shelf.get(badgeDoc(branch.id, badge))?.holders ?? [];
    const studentId = holderAt(at, holders);
    const day = studentId
      ? { studentId, date: branchDateAt(branch, at) }
      : null;
    if (studentId) {
      noteHolder(branch, badge, studentId);
    }
    return {
      id: eventId(branch.id, upload),
      upload,
      holders,
      day,
    };
  });

  const byBadge = groupBy(
    uniqBy(traced, ({ id }) => id),
    ({ upload }) => `badge ${upload.badge}`,
  );
  const results = await Promise.all(
    chunk(Object.values(byBadge), BADGES_A_TRANSACTION).map(groups =>
      shelf.tx
        ? recordTogether(shelf.tx, branch, groups.flat(), now, shelf)
        : transact(tx => recordTogether(tx, branch, groups.flat(), now)),
    ),
  );
  const outcomes = new Map(results.flat());
  return traced.map(({ id }) => outcomes.get(id)!);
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
  await recordEvents(branch, await listWhereIn(held, 'badge', badges), now);
}
