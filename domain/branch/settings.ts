import { isEqual, union, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { IsoDate } from '../common/calendar';
import { clockTime, isoDate, line, problem } from '../common/fields';
import { branchDateAt, closingMark, hoursAreInOrder } from './hours';
import type { Branch, Hours } from './model';

export const branchSettings = z
  .object({
    name: line(60),
    openTime: clockTime,
    lateAfter: clockTime,
    closeTime: clockTime,
    closedWeekdays: z.array(z.int().min(1).max(7)).max(7),
    /** From today on. */
    closedDates: z.array(isoDate).max(366),
  })
  .refine(hoursAreInOrder, problem('hours', 'lateAfter'));

export type BranchSettings = z.output<typeof branchSettings>;

const hoursIn = ({
  openTime,
  lateAfter,
  closeTime,
  closedWeekdays,
}: Hours): Hours => ({
  openTime,
  lateAfter,
  closeTime,
  closedWeekdays: uniq(closedWeekdays).sort(),
});

/** The branch with new settings. New hours start tomorrow, and days that are past stay as they were. */
export function withSettings(
  branch: Branch,
  settings: BranchSettings,
  now: number,
): Branch {
  const today = branchDateAt(branch, now);
  const replacesToday =
    branch.pastHours.at(-1)?.until !== today &&
    !isEqual(hoursIn(branch), hoursIn(settings));
  const changed = {
    ...branch,
    ...hoursIn(settings),
    name: settings.name,
    pastHours: replacesToday
      ? [...branch.pastHours, { ...hoursIn(branch), until: today }]
      : branch.pastHours,
    closedDates: union(
      branch.closedDates.filter(date => date < today),
      settings.closedDates.filter(date => date >= today),
    ).sort(),
  };
  return { ...changed, ...closingMark(changed, branch.closedThrough) };
}

/** What a change would take from families. */
export interface Losses {
  meals: { date: IsoDate; orders: number }[];
  sessions: { at: number; studentName: string; subject: string }[];
}
