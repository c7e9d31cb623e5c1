import moment from 'moment-timezone';

export const MONDAY = '2027-03-08';
export const TUESDAY = '2027-03-09';

/** An instant in Seoul, on Monday unless a date is given. */
export const seoul = (time, date = MONDAY) =>
  moment.tz(`${date}T${time}`, 'Asia/Seoul').valueOf();

/** A zone in which it is now between 12:00 and 13:00, so that "08:50 today" is past at any hour. */
export function noonZone() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

export const USUAL_HOURS = {
  timezone: 'Asia/Seoul',
  openTime: '08:00',
  lateAfter: '09:00',
  closeTime: '22:00',
  closedWeekdays: [],
  closedDates: [],
  pastHours: [],
};
