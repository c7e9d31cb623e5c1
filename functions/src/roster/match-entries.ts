import { compact, groupBy, pick } from 'es-toolkit';
import type { Contact, Invitation } from '../../../domain/auth/model';
import type { Seat, Student } from '../../../domain/branch/model';
import type { RosterEntry, RowVerdict } from '../../../domain/branch/roster';
import { Refusal } from '../../../domain/common/refusal';
import { badgeDoc, unusedBadge } from '../branch/badges';
import { emptySeat } from '../branch/seats';
import {
  collection,
  listWhereIn,
  readById,
  type Transaction,
} from '../common/store';

const isNamed = ({ name }: { name: string }, other: { name: string }) =>
  name.toLowerCase().replace(/\s/g, '') ===
  other.name.toLowerCase().replace(/\s/g, '');

const sharesContact = (one: Contact, other: Contact) =>
  compact([one.email, one.phone]).some(
    contact => contact === other.email || contact === other.phone,
  );

const withoutZeros = (badge: string) => badge.replace(/^0+/, '');

/** Who of an entry's family needs a code, and the unused codes that the new ones replace. */
function wantedCodes(entry: RosterEntry, earlier: Invitation[], now: number) {
  const family = [
    { ...pick(entry, ['name', 'email', 'phone']), role: 'student' } as const,
    ...entry.parents.map(parent => ({ ...parent, role: 'parent' }) as const),
  ];
  return family.flatMap(person => {
    const isListed = (code: Invitation) =>
      entry.parents.some(parent => sharesContact(parent, code));
    const own = earlier.filter(
      code =>
        code.role === person.role &&
        (code.role === 'student' ||
          sharesContact(person, code) ||
          (isNamed(person, code) && !isListed(code))),
    );
    const stands = (code: Invitation) =>
      code.usedBy ||
      (now < code.expiresAt &&
        (sharesContact(person, code) || !(person.email ?? person.phone)));
    return own.some(stands) ? [] : { person, replaces: own };
  });
}

function problemWith(
  entry: RosterEntry,
  holder: Student | undefined,
  known: Student | undefined,
  seat: Seat | null,
  branchId: string,
) {
  if (holder) {
    return holder.branchId === branchId && isNamed(holder, entry)
      ? null
      : new Refusal('badgeTaken', { badge: entry.badge });
  }
  if (known) {
    return new Refusal(
      known.active && known.branchId === branchId && !known.transfer
        ? 'knownByOtherBadge'
        : 'formerStudent',
      { badge: known.badge },
    );
  }
  return seat?.studentId
    ? new Refusal('seatTaken', { seat: seat.label })
    : null;
}

/** Holds entries against the branch as it is. The badge identifies the student. */
export async function matchEntries(
  branchId: string,
  entries: RosterEntry[],
  now: number,
  tx?: Transaction,
) {
  const [badges, seats, namesakes] = await Promise.all([
    readById(
      'badges',
      entries.map(({ badge }) => badgeDoc(branchId, badge).id),
      tx,
    ),
    readById(
      'seats',
      entries.flatMap(({ seat }) => (seat ? emptySeat(branchId, seat).id : [])),
      tx,
    ),
    listWhereIn(
      collection('students').where('branchId', '==', branchId),
      'name',
      entries.map(({ name }) => name),
    ),
  ]);
  const holderIds = [...badges.values()].flatMap(({ holders }) =>
    holders.map(({ studentId }) => studentId),
  );
  const [students, invitations] = await Promise.all([
    readById('students', holderIds, tx),
    listWhereIn(collection('invitations'), 'studentId', holderIds, tx),
  ]);
  const invitationsOf = groupBy(invitations, ({ studentId }) => studentId!);

  return entries.map(entry => {
    const unused = unusedBadge(branchId, entry.badge);
    const badge = badges.get(unused.id) ?? unused;
    const empty = entry.seat ? emptySeat(branchId, entry.seat) : null;
    const seat = empty && (seats.get(empty.id) ?? empty);
    const student = students.get(
      badge.holders.find(({ endsAt }) => endsAt === null)?.studentId ?? '',
    );
    // An old file still has a replaced badge, and a spreadsheet turns 0012 into 12.
    const known =
      compact(
        badge.holders.map(({ studentId }) => students.get(studentId)),
      ).find(one => isNamed(one, entry)) ??
      namesakes.find(
        one =>
          one.name === entry.name &&
          withoutZeros(one.badge) === withoutZeros(entry.badge),
      );
    const refusal = problemWith(entry, student, known, seat, branchId);
    const earlier = (student && invitationsOf[student.id]) ?? [];
    const codes = student?.familyEdited ? [] : wantedCodes(entry, earlier, now);
    const verdict: RowVerdict = refusal
      ? verdictOn(refusal)
      : {
          result: student ? 'enrolled' : 'new',
          invites: codes.map(({ person }) => person),
        };
    return { entry, verdict, student, badge, seat, codes, earlier };
  });
}

export const verdictOn = ({ reason, facts }: Refusal): RowVerdict => ({
  result: 'problem',
  reason,
  facts,
});
