import { z } from 'zod';
import { badgeNumber } from '../branch/fields';
import type { BadgeHolder } from '../branch/model';
import { DAY, MINUTE, wholeSeconds } from '../common/calendar';
import type { HoldReason } from './model';

export const MAX_BATCH = 500;
/** A usual day has about eight. The limit keeps a stuck reader from filling a document. */
export const MAX_TAPS_A_DAY = 1000;
const MAX_AHEAD = 5 * MINUTE;
const MAX_AGE = 31 * DAY;

export const doorEvent = z.object({
  badge: badgeNumber,
  direction: z.enum(['in', 'out']),
  at: z.iso
    .datetime({
      offset: true,
      error:
        'Expected a time with its offset, such as 2027-03-08T08:50:00+09:00',
    })
    .refine(
      text => text >= '1900' && text < '3000',
      'Expected a year from 1900 to 2999',
    )
    .transform(text => wholeSeconds(Date.parse(text))),
});

export type DoorEvent = z.output<typeof doorEvent>;

/** The student who carried a badge at a time. */
export const holderAt = (at: number, holders: BadgeHolder[]) =>
  holders.find(
    ({ startsAt, endsAt }) => startsAt <= at && at < (endsAt ?? Infinity),
  )?.studentId;

/** Why an event does not count, or null if it does. */
export function holdReason(
  { at, receivedAt }: { at: number; receivedAt: number },
  holders: BadgeHolder[],
): HoldReason | null {
  if (at > receivedAt + MAX_AHEAD) {
    return 'ahead';
  }
  if (at < receivedAt - MAX_AGE) {
    return 'tooOld';
  }
  if (holderAt(at, holders)) {
    return null;
  }
  return holders.some(({ startsAt }) => at < startsAt)
    ? 'beforeEnrollment'
    : 'unknownBadge';
}
