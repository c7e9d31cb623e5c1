import type { Contact } from '../../../domain/auth/model';
import { branchDateAt, dayStartsAt } from '../../../domain/branch/hours';
import type {
  Badge,
  Branch,
  Seat,
  Student,
} from '../../../domain/branch/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { countHeldEvents } from '../attendance/record-events';
import { newUser } from '../auth/accounts';
import { contactFrom } from '../auth/contact';
import {
  issueInvitation,
  sendInvitation,
  unusedInvitations,
} from '../auth/invitations';
import type { Handler, MemberContext } from '../common/context';
import { idFrom } from '../common/ids';
import { doc, newId, read, transact, type Transaction } from '../common/store';
import { chooseBadge, giveBadge } from './badges';
import { branchOf } from './lookups';
import { giveSeat, readSeat } from './seats';

interface Enrollment extends Pick<
  Student,
  'id' | 'name' | 'enrolledOn' | 'homeroomTeacherId'
> {
  badge: Badge;
  seat: Seat | null;
  contact: Contact;
}

export function checkHomeroom(branch: Branch, teacherId: string | null) {
  const known =
    teacherId === null || branch.teachers.some(({ id }) => id === teacherId);
  refuseUnless(known, 'noSuchTeacher', { field: 'homeroomTeacherId' });
}

/** Writes a new student with their badge and seat, and gives their invitation. */
export function writeEnrollment(
  tx: Transaction,
  branch: Branch,
  { badge, seat, contact, ...student }: Enrollment,
  { caller, now }: MemberContext,
) {
  const { id, name } = student;
  const member = {
    role: 'student',
    name,
    branchId: branch.id,
    ...contact,
  } as const;
  giveBadge(tx, badge, id, dayStartsAt(branch, student.enrolledOn));
  if (seat) {
    giveSeat(tx, seat, id);
  }
  tx.create(doc('users', id), newUser({ ...member, id }, now));
  tx.create(doc('students', id), {
    ...student,
    branchId: branch.id,
    badge: badge.badge,
    seat: seat?.label ?? null,
    active: true,
    transfer: null,
    familyEdited: false,
    resets: [],
    hasAttended: false,
    live: null,
  });
  return issueInvitation(
    tx,
    { ...member, memberId: id, studentId: id },
    caller,
    now,
  );
}

export const enrollStudent: Handler<'enrollStudent'> = async (
  input,
  context,
) => {
  const { caller, now, providers } = context;
  const { name, homeroomTeacherId, requestId } = input;
  const contact = contactFrom(input);
  const id = requestId ? idFrom(caller.id, requestId, name) : newId();
  const branch = await branchOf(caller);
  checkHomeroom(branch, homeroomTeacherId);

  const enrolled = await transact(async tx => {
    const [earlier, badge, seat] = await Promise.all([
      read(doc('students', id), tx),
      chooseBadge(tx, branch.id, input.badge),
      input.seat ? readSeat(tx, branch.id, input.seat) : null,
    ]);
    if (earlier) {
      const [invitation] = await unusedInvitations('memberId', id, tx);
      refuseUnless(invitation?.issuedBy === caller.id, 'alreadyJoined');
      return { invitation, badge: earlier.badge };
    }
    const enrolledOn = input.enrolledOn ?? branchDateAt(branch, now);
    const enrollment = {
      id,
      name,
      enrolledOn,
      homeroomTeacherId,
      badge,
      seat,
      contact,
    };
    return {
      invitation: writeEnrollment(tx, branch, enrollment, context),
      badge: badge.badge,
    };
  });

  const [issued] = await Promise.all([
    sendInvitation(enrolled.invitation, branch.name, providers),
    countHeldEvents(branch, [enrolled.badge], now),
  ]);
  return { ...issued, studentId: id, badge: enrolled.badge };
};
