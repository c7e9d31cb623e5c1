import { useIsFocused } from '@react-navigation/native';
import { lacksExit } from '../../../domain/attendance/presence';
import { totalsUpTo } from '../../../domain/attendance/totals';
import {
  addDays,
  MINUTE,
  weekRange,
  type DateRange,
  type IsoDate,
} from '../../../domain/common/calendar';
import { branchDaysFeed, studentDaysFeed } from '../../services';
import { useBranch, useScope } from '../branch/useScope';
import { useSubject } from '../branch/useSubject';
import { useNow } from '../common/useClock';
import { useLive } from '../data/useLive';

export const useStudentDays = (dates: DateRange) =>
  useLive(studentDaysFeed(useSubject(), dates));

/** A student's days in a date's week and in the week before, and the time up to which an open session counts. */
export function useStudentStats(date: IsoDate) {
  const scope = useScope();
  const week = useStudentDays(weekRange(date));
  const lastWeek = useStudentDays(weekRange(addDays(date, -7))).data ?? [];
  const now = useNow(at =>
    week.data
      ?.slice(-1)
      .map(day => [totalsUpTo(day, at).studyMinutes, lacksExit(day, at)]),
  );
  return {
    ...week,
    lastWeek,
    staleSince: week.staleSince ?? scope.staleSince,
    now: week.staleSince ?? now,
  };
}

export function useBranchStats(dates: DateRange) {
  const days = useLive(branchDaysFeed(useBranch().id, dates), {
    paused: !useIsFocused(),
  });
  const now = useNow(at => Math.floor(at / MINUTE));
  return { ...days, now: days.staleSince ?? now };
}
