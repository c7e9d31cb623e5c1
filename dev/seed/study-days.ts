import type { Tap } from '../../domain/attendance/model';
import type { DayFrame } from '../../domain/branch/hours';
import { MINUTE, wholeSeconds } from '../../domain/common/calendar';

/** A believable day: arrival, lunch, a break, and for some an evening after dinner. */
export function studyDay({ lateAt }: DayFrame, random: () => number): Tap[] {
  const minutes = (from: number, to: number) =>
    (from + random() * (to - from)) * MINUTE;
  const steps = [
    random() < 0.12 ? minutes(2, 50) : -minutes(2, 45),
    minutes(160, 210),
    minutes(40, 65),
    minutes(110, 160),
    minutes(8, 25),
    minutes(70, 130),
    ...(random() < 0.5 ? [minutes(40, 60), minutes(50, 80)] : []),
  ];
  let at = lateAt;
  return steps.map((step, index) => ({
    direction: index % 2 ? 'out' : 'in',
    at: wholeSeconds((at += step)),
  }));
}
