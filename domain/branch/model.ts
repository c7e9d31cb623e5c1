import type { LiveStatus } from '../attendance/model';
import type { ClockTime, IsoDate } from '../common/calendar';

export interface Hours {
  openTime: ClockTime;
  lateAfter: ClockTime;
  /** A time before 05:00 is on the next calendar date. */
  closeTime: ClockTime;
  /** Monday is 1. */
  closedWeekdays: number[];
}

export interface Person {
  id: string;
  name: string;
}

/** Its own hours are the newest ones; `hoursOn` gives those of a date. */
export interface Branch extends Hours {
  id: string;
  name: string;
  timezone: string;
  currency: string;
  closedDates: IsoDate[];
  /** Hours that were replaced, oldest first, each with its last date. */
  pastHours: (Hours & { until: IsoDate })[];
  /** What families may know of the staff. */
  teachers: Person[];
  /** The last date that the closing job has finished. */
  closedThrough: IsoDate;
  nextClosingAt: number;
}

/** An enrollment with its live status, so that Home and a roster row cost one read. */
export interface Student {
  id: string;
  name: string;
  branchId: string;
  badge: string;
  seat: string | null;
  homeroomTeacherId: string | null;
  /** The first day at this branch. */
  enrolledOn: IsoDate;
  active: boolean;
  /** A move to another branch that has yet to begin. */
  transfer: {
    branchId: string;
    branchName: string;
    on: IsoDate;
    badge: string;
  } | null;
  /** Someone was unlinked or uninvited, so an import must not invite this family again. */
  familyEdited: boolean;
  /** The password reset codes that managers have issued, newest last. */
  resets: { byName: string; at: number }[];
  hasAttended: boolean;
  live: LiveStatus | null;
}

export const isEnrolledOn = (student: Student, date: IsoDate) =>
  student.active &&
  student.enrolledOn <= date &&
  (!student.transfer || date < student.transfer.on);

export interface Seat {
  id: string;
  branchId: string;
  label: string;
  studentId: string | null;
}

export interface BadgeHolder {
  studentId: string;
  startsAt: number;
  endsAt: number | null;
}

/** A badge number and everyone who has carried it, oldest first. */
export interface Badge {
  id: string;
  branchId: string;
  badge: string;
  holders: BadgeHolder[];
}

export interface Terminal {
  id: string;
  branchId: string;
  name: string;
  keyHash: string;
  enabled: boolean;
  lastSeenAt: number | null;
  createdAt: number;
}
