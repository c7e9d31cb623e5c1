import moment from 'moment-timezone/moment-timezone';
import zones from './zones.json';

moment.tz.load(zones);

/** A calendar date, `YYYY-MM-DD`. Dates in this form sort as text. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** A time of day, `HH:mm`. */
export type ClockTime = string;

export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DATE_FORMAT = 'YYYY-MM-DD';

export const addDays = (date: IsoDate, days: number): IsoDate =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const addMonths = (month: IsoMonth, months: number): IsoMonth =>
  moment.utc(month).add(months, 'months').format('YYYY-MM');

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date: IsoDate) => new Date(date).getUTCDay() || 7;

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

export const dayOfMonth = (date: IsoDate) => Number(date.slice(8));

export function weekRange(date: IsoDate): DateRange {
  const from = addDays(date, 1 - weekdayOf(date));
  return { from, to: addDays(from, 6) };
}

export const monthRange = (month: IsoMonth): DateRange => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

export function datesIn({ from, to }: DateRange): IsoDate[] {
  const length = (Date.parse(to) - Date.parse(from)) / DAY + 1;
  return Array.from({ length }, (_, days) => addDays(from, days));
}

export const isWithin = (date: IsoDate, { from, to }: DateRange) =>
  from <= date && date <= to;

// These run for every tap and every row, so they ask the zone for its offset and build no moment.
const zone = (timezone: string) => moment.tz.zone(timezone)!;

const wallClockAt = (at: number, timezone: string) =>
  new Date(at - zone(timezone).utcOffset(at) * MINUTE).toISOString();

export const clockTimeAt = (at: number, timezone: string): ClockTime =>
  wallClockAt(at, timezone).slice(11, 16);

export const calendarDateAt = (at: number, timezone: string): IsoDate =>
  wallClockAt(at, timezone).slice(0, 10);

export function instantAt(date: IsoDate, time: ClockTime, timezone: string) {
  const wallClock = Date.parse(`${date}T${time}Z`);
  return wallClock + zone(timezone).parse(wallClock) * MINUTE;
}

/** Whole minutes, rounded down and never negative. */
export const minutesBetween = (from: number, to: number) =>
  Math.max(0, Math.floor((to - from) / MINUTE));

export const wholeSeconds = (at: number) => Math.floor(at / SECOND) * SECOND;
