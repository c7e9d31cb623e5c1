import { buildDay } from '../../domain/attendance/build-day';
import { frameOf } from '../../domain/branch/hours';
import { MONDAY, seoul, USUAL_HOURS } from '../support/times';

/** The day that taps such as "in 08:50, out 10:20" make, as it stands at a time. */
export function dayOf(text, time = '23:30', date = MONDAY) {
  const taps = text.split(', ').map(tap => ({
    direction: tap.split(' ')[0],
    at: seoul(tap.split(' ')[1], date),
  }));
  const sources = { frame: frameOf(USUAL_HOURS, date), taps, corrections: [] };
  return { date, ...sources, ...buildDay(sources, seoul(time, date)).day };
}
