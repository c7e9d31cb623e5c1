import type { DayFrame } from '../branch/hours';
import type { IsoDate } from '../common/calendar';

export type Direction = 'in' | 'out';

export interface Tap {
  direction: Direction;
  at: number;
}

export type HoldReason =
  'ahead' | 'tooOld' | 'beforeEnrollment' | 'unknownBadge' | 'tooMany';

export interface TerminalEvent extends Tap {
  id: string;
  terminalId: string;
  branchId: string;
  badge: string;
  studentId: string | null;
  receivedAt: number;
  /** Why it is not counted; null when it is. */
  held: HoldReason | null;
  needsLook: boolean;
}

/** A stretch in the room. It has no end while the student is still there. */
export interface Span {
  inAt: number;
  outAt: number | null;
}

export interface Session extends Span {
  minutes: number;
  source: 'terminal' | 'manual';
  status: 'open' | 'closed' | 'autoClosed';
}

export interface AttendanceSession extends Session {
  id: string;
  studentId: string;
  branchId: string;
  date: IsoDate;
}

/** Something in a day's taps that a teacher should settle. */
export interface Doubt {
  kind: 'noExit' | 'noEntry';
  at: number;
  /** For a session left open at closing, its start: settling one does not settle another. */
  inAt?: number;
}

export interface Correction {
  kind: 'confirm' | 'add' | 'change' | 'void' | 'leave';
  /** The session that it took away. */
  before: Span | null;
  /** The session that it put in. */
  after: Span | null;
  /** The doubts that the teacher saw and answered with it. */
  settles: Doubt[];
  reason: string;
  authorId: string;
  authorName: string;
  at: number;
}

export const ATTENDANCES = ['onTime', 'late', 'absent'] as const;
export type Attendance = (typeof ATTENDANCES)[number];

export interface Totals {
  studyMinutes: number;
  absenceMinutes: number;
  absenceCount: number;
  engagement: number;
}

/** A day as families and the roster see it. */
export interface LiveStatus {
  date: IsoDate;
  frame: DayFrame;
  sessions: Session[];
  /** Null with no session, until closing or on a closed day. */
  attendance: Attendance | null;
  doubts: Doubt[];
  corrected: boolean;
}

/** One student's day, with what it is built from. Totals leave out an open session. */
export interface DailyStat extends LiveStatus, Totals {
  id: string;
  studentId: string;
  studentName: string;
  branchId: string;
  taps: Tap[];
  corrections: Correction[];
  needsLook: boolean;
}

export const dailyStatId = (studentId: string, date: IsoDate) =>
  `${studentId}_${date}`;
