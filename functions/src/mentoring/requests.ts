import {
  branchDateAt,
  hoursOn,
  isClosedOn,
} from '../../../domain/branch/hours';
import {
  isEnrolledOn,
  type Branch,
  type Student,
} from '../../../domain/branch/model';
import { DAY } from '../../../domain/common/calendar';
import { Refusal, refuseUnless } from '../../../domain/common/refusal';
import {
  clashOf,
  dueAtOf,
  isOpenFor,
  MAX_DAYS_AHEAD,
  ONGOING,
  type Appointment,
  type RequestStatus,
  type SessionRequest,
} from '../../../domain/mentoring/model';
import { branchOf } from '../branch/lookups';
import {
  collection,
  doc,
  list,
  readExisting,
  transact,
  type Transaction,
} from '../common/store';

export type RequestChange = Partial<SessionRequest>;

export const ongoingRequests = (
  field: 'studentId' | 'teacherId' | 'branchId',
  id: string,
  tx?: Transaction,
) =>
  list(
    collection('sessionRequests')
      .where(field, '==', id)
      .where('status', 'in', ONGOING),
    tx,
  );

/** Changes a request as it stands now. `decide` gives null to leave it alone. */
export const changeRequest = (
  requestId: string,
  changedBy: SessionRequest['changedBy'],
  now: number,
  decide: (
    request: SessionRequest,
    tx: Transaction,
  ) => RequestChange | null | Promise<RequestChange | null>,
) =>
  transact(async tx => {
    const ref = doc('sessionRequests', requestId);
    const request = await readExisting(ref, tx);
    const change = await decide(request, tx);
    if (change) {
      const changed = { ...request, ...change, changedBy, changedAt: now };
      tx.set(ref, { ...changed, dueAt: dueAtOf(changed) });
    }
  });

export const ending = (
  status: RequestStatus,
  endedBy: SessionRequest['endedBy'],
): RequestChange => ({ status, endedBy, proposal: null });

/** Refuses a start at which this student can have no session. */
export function checkStart(
  at: number,
  student: Student,
  branch: Branch,
  now: number,
  field?: string,
) {
  const date = branchDateAt(branch, at);
  const { openTime, closeTime } = hoursOn(branch, date);
  refuseUnless(at > now, 'pastTime', { field });
  refuseUnless(at < now + MAX_DAYS_AHEAD * DAY, 'tooFarAhead', {
    field,
    limit: MAX_DAYS_AHEAD,
  });
  refuseUnless(
    student.branchId === branch.id && isEnrolledOn(student, date),
    'notEnrolledThen',
    { field, date },
  );
  refuseUnless(!isClosedOn(branch, date), 'closedThen', { field, date });
  refuseUnless(isOpenFor(branch, at), 'outsideHours', {
    field,
    openTime,
    closeTime,
  });
}

/** Refuses an appointment that cannot be kept. */
export async function checkAppointment(
  tx: Transaction,
  request: SessionRequest,
  appointment: Appointment,
  now: number,
) {
  const [student, branch, ...others] = await Promise.all([
    readExisting(doc('students', request.studentId), tx),
    branchOf(request, tx),
    ongoingRequests('teacherId', appointment.teacherId, tx),
    ongoingRequests('studentId', request.studentId, tx),
  ]);
  refuseUnless(
    branch.teachers.some(({ id }) => id === appointment.teacherId),
    'noSuchTeacher',
  );
  checkStart(appointment.at, student, branch, now);
  const clash = clashOf(request, appointment, others.flat());
  if (clash) {
    throw new Refusal(clash);
  }
}

export async function confirming(
  tx: Transaction,
  request: SessionRequest,
  appointment: Appointment,
  now: number,
): Promise<RequestChange> {
  await checkAppointment(tx, request, appointment, now);
  const { at, ...teacher } = appointment;
  return { ...teacher, status: 'confirmed', confirmedAt: at, proposal: null };
}
