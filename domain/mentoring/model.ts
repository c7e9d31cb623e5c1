import { compact } from 'es-toolkit';
import { branchDateAt, frameOf, type Schedule } from '../branch/hours';
import { HOUR, MINUTE, wholeSeconds } from '../common/calendar';

const SESSION_LENGTH = 30 * MINUTE;
export const MAX_OPEN_REQUESTS = 3;
export const MAX_SLOTS = 3;
export const MAX_DAYS_AHEAD = 90;
const CANCEL_NOTICE = 2 * HOUR;

export const SESSION_TYPES = ['mentoring', 'clinic'] as const;

export type RequestStatus =
  'requested' | 'confirmed' | 'declined' | 'cancelled' | 'done';
export const ONGOING: RequestStatus[] = ['requested', 'confirmed'];

export interface Appointment {
  at: number;
  teacherId: string;
  teacherName: string;
}

export interface SessionRequest {
  id: string;
  studentId: string;
  studentName: string;
  branchId: string;
  type: (typeof SESSION_TYPES)[number];
  subject: string;
  preferredSlots: number[];
  note: string | null;
  status: RequestStatus;
  /** The agreed start. */
  confirmedAt: number | null;
  teacherId: string | null;
  teacherName: string | null;
  /** Another time from a teacher. It changes nothing until the student accepts it. */
  proposal: Appointment | null;
  declineReason: string | null;
  endedBy:
    | 'student'
    | 'teacher'
    | 'time'
    | 'branchClosed'
    | 'teacherLeft'
    | 'studentLeft'
    | null;
  createdAt: number;
  changedAt: number;
  /** Who made the last change. The other side is told. */
  changedBy: 'student' | 'teacher' | 'branch';
  /** When the job ends it, if nobody has. */
  dueAt: number | null;
}

/** When its session is over, or its last preferred time has passed. */
export const endOf = ({ confirmedAt, preferredSlots }: SessionRequest) =>
  confirmedAt ? confirmedAt + SESSION_LENGTH : Math.max(...preferredSlots);

/** A proposal keeps a request going until its own time. */
export const dueAtOf = (request: SessionRequest) =>
  ONGOING.includes(request.status)
    ? (request.proposal?.at ?? endOf(request))
    : null;

/** The time that a request is listed under. */
export const startOf = ({
  confirmedAt,
  proposal,
  preferredSlots,
}: SessionRequest) => confirmedAt ?? proposal?.at ?? preferredSlots[0]!;

export const isCancellable = (
  { status, confirmedAt }: SessionRequest,
  now: number,
) =>
  status === 'requested' ||
  (status === 'confirmed' && wholeSeconds(now) <= confirmedAt! - CANCEL_NOTICE);

/** Who already has another session at that time, among these. */
export function clashOf(
  request: SessionRequest,
  { at, teacherId }: Omit<Appointment, 'teacherName'>,
  others: SessionRequest[],
) {
  const overlapping = others.filter(
    other =>
      other.id !== request.id &&
      other.status === 'confirmed' &&
      Math.abs(other.confirmedAt! - at) < SESSION_LENGTH,
  );
  if (overlapping.some(other => other.teacherId === teacherId)) {
    return 'teacherBusy';
  }
  return overlapping.some(other => other.studentId === request.studentId)
    ? 'studentBusy'
    : null;
}

/** Whether the branch is open for the whole of a session that starts then. */
export function isOpenFor(branch: Schedule, at: number) {
  const { closed, opensAt, closesAt } = frameOf(
    branch,
    branchDateAt(branch, at),
  );
  return !closed && opensAt <= at && at + SESSION_LENGTH <= closesAt;
}

/** The times at which it could still take place. */
const possibleTimes = ({
  confirmedAt,
  preferredSlots,
  proposal,
}: SessionRequest) =>
  confirmedAt ? [confirmedAt] : compact([...preferredSlots, proposal?.at]);

export const isLostToClosing = (request: SessionRequest, branch: Schedule) =>
  !possibleTimes(request).some(at => isOpenFor(branch, at));
