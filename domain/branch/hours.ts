import {
  addDays,
  calendarDateAt,
  instantAt,
  weekdayOf,
  type ClockTime,
  type IsoDate,
} from '../common/calendar';
import type { Branch, Hours } from './model';

export type Schedule = Pick<
  Branch,
  keyof Hours | 'timezone' | 'closedDates' | 'pastHours'
>;

/** One branch day's hours, as instants. */
export interface DayFrame {
  opensAt: number;
  lateAt: number;
  closesAt: number;
  closed: boolean;
}

export const DEFAULT_CLOSE_TIME = '23:59';
const LATE_ROLLOVER = '05:00';

export const hoursOn = (branch: Schedule, date: IsoDate): Hours =>
  branch.pastHours.find(hours => date <= hours.until) ?? branch;

export const isClosedOn = (branch: Schedule, date: IsoDate) =>
  branch.closedDates.includes(date) ||
  hoursOn(branch, date).closedWeekdays.includes(weekdayOf(date));

const closesPastMidnight = ({ closeTime }: Pick<Hours, 'closeTime'>) =>
  closeTime < LATE_ROLLOVER;

export function hoursAreInOrder(hours: Omit<Hours, 'closedWeekdays'>) {
  return (
    hours.openTime <= hours.lateAfter &&
    (closesPastMidnight(hours)
      ? hours.openTime >= LATE_ROLLOVER
      : hours.lateAfter < hours.closeTime)
  );
}

/** Midnight, or 05:00 after a day that closes past midnight. */
export function dayStartsAt(branch: Schedule, date: IsoDate) {
  const late = closesPastMidnight(hoursOn(branch, addDays(date, -1)));
  return instantAt(date, late ? LATE_ROLLOVER : '00:00', branch.timezone);
}

/** The branch day that an instant belongs to. */
export function branchDateAt(branch: Schedule, at: number): IsoDate {
  const date = calendarDateAt(at, branch.timezone);
  return at < dayStartsAt(branch, date) ? addDays(date, -1) : date;
}

/** A time of a branch day; its small hours come last when it closes past midnight. */
export function instantOn(branch: Schedule, date: IsoDate, time: ClockTime) {
  const nextDate =
    time < LATE_ROLLOVER && closesPastMidnight(hoursOn(branch, date));
  return instantAt(nextDate ? addDays(date, 1) : date, time, branch.timezone);
}

export function frameOf(branch: Schedule, date: IsoDate): DayFrame {
  const { openTime, lateAfter, closeTime } = hoursOn(branch, date);
  return {
    opensAt: instantOn(branch, date, openTime),
    lateAt: instantOn(branch, date, lateAfter),
    closesAt: instantOn(branch, date, closeTime),
    closed: isClosedOn(branch, date),
  };
}

/** The closing job's bookmark once it has finished a date. */
export const closingMark = (branch: Schedule, closedThrough: IsoDate) => ({
  closedThrough,
  nextClosingAt: frameOf(branch, addDays(closedThrough, 1)).closesAt,
});
