import type { Badge } from '../../../domain/branch/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { idFrom, randomCode } from '../common/ids';
import { doc, read, type Transaction } from '../common/store';

export const badgeDoc = (branchId: string, badge: string) =>
  doc('badges', idFrom(branchId, badge));

export const unusedBadge = (branchId: string, badge: string): Badge => ({
  id: badgeDoc(branchId, badge).id,
  branchId,
  badge,
  holders: [],
});

export const readBadge = async (
  tx: Transaction,
  branchId: string,
  badge: string,
) =>
  (await read(badgeDoc(branchId, badge), tx)) ?? unusedBadge(branchId, badge);

export const isHeld = ({ holders }: Badge) => holders.at(-1)?.endsAt === null;

/** The wanted badge, or with none a six-digit one that nobody has ever held. */
export async function chooseBadge(
  tx: Transaction,
  branchId: string,
  wanted: string | null,
): Promise<Badge> {
  const badge = await readBadge(
    tx,
    branchId,
    wanted ?? randomCode('123456789', 6),
  );
  return wanted || badge.holders.length === 0
    ? badge
    : chooseBadge(tx, branchId, null);
}

/** The student holds it from `since`, but never during an earlier holder's time. */
export function giveBadge(
  tx: Transaction,
  badge: Badge,
  studentId: string,
  since: number,
) {
  refuseUnless(!isHeld(badge), 'badgeTaken', {
    field: 'badge',
    badge: badge.badge,
  });
  const startsAt = Math.max(since, badge.holders.at(-1)?.endsAt ?? since);
  tx.set(doc('badges', badge.id), {
    ...badge,
    holders: [...badge.holders, { studentId, startsAt, endsAt: null }],
  });
}

/** Ends the student's time with a badge, so that taps from `at` on are not theirs. */
export function takeBadge(
  tx: Transaction,
  badge: Badge,
  studentId: string,
  at: number,
) {
  const holders = badge.holders.map(holder =>
    holder.studentId === studentId
      ? { ...holder, endsAt: Math.min(at, holder.endsAt ?? at) }
      : holder,
  );
  tx.set(doc('badges', badge.id), {
    ...badge,
    holders: holders.filter(
      ({ startsAt, endsAt }) => startsAt < (endsAt ?? Infinity),
    ),
  });
}
