import { compact, groupBy } from 'es-toolkit';
import type { Invitation } from '../../../domain/auth/model';
import type { Badge } from '../../../domain/branch/model';
import type { RosterEntry, RowVerdict } from '../../../domain/branch/roster';
import { badgeDoc, unusedBadge } from '../branch/badges';
import { emptySeat } from '../branch/seats';
import {
  collection,
  listWhereIn,
  readById,
  type Transaction,
} from '../common/store';

const folded = (name: string) => name.toLowerCase().replace(/\s/g, '');

const isSamePerson = (
  one: RosterEntry['parents'][number],
  other: Invitation,
) =>
  one.email || one.phone
    ? compact([one.email, one.phone]).some(
        contact => contact === other.email || contact === other.phone,
      )
    : one.name === other.name;

/** Holds entries against the branch as it is. The badge identifies the student. */
export async function matchEntries(
  branchId: string,
  entries: RosterEntry[],
  tx?: Transaction,
) {
  const [badges, seats] = await Promise.all([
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
  ]);
  const holderOf = ({ holders }: Badge) =>
    holders.find(({ endsAt }) => endsAt === null)?.studentId;
  const holderIds = compact([...badges.values()].map(holderOf));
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
    const student = students.get(holderOf(badge) ?? '');
    const earlier = (student && invitationsOf[student.id]) ?? [];
    const parents = entry.parents.filter(
      parent =>
        !earlier.some(
          one => one.role === 'parent' && isSamePerson(parent, one),
        ),
    );

    let verdict: RowVerdict = {
      result: student ? 'enrolled' : 'new',
      newParents: parents.length,
    };
    if (
      student &&
      (student.branchId !== branchId ||
        folded(student.name) !== folded(entry.name))
    ) {
      verdict = {
        result: 'problem',
        reason: 'badgeTaken',
        facts: { badge: entry.badge },
      };
    } else if (!student && seat?.studentId) {
      verdict = {
        result: 'problem',
        reason: 'seatTaken',
        facts: { seat: seat.label },
      };
    }
    return { entry, verdict, student, badge, seat, parents, earlier };
  });
}
