import moment from 'moment-timezone';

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

export const clockTimeAt = (at: number, timezone: string): ClockTime =>
  moment.tz(at, timezone).format('HH:mm');

export const calendarDateAt = (at: number, timezone: string): IsoDate =>
  moment.tz(at, timezone).format(DATE_FORMAT);

export const instantAt = (date: IsoDate, time: ClockTime, timezone: string) =>
  moment.tz(`${date}T${time}`, timezone).valueOf();

/** Whole minutes, rounded down and never negative. */
export const minutesBetween = (from: number, to: number) =>
  Math.max(0, Math.floor((to - from) / MINUTE));

export const wholeSeconds = (at: number) => Math.floor(at / SECOND) * SECOND;
