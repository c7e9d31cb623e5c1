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
import { useBranch } from '../branch/useScope';
import { useSubject } from '../branch/useSubject';
import { useNow } from '../common/useClock';
import { useLive } from '../data/useLive';

/** A date's week and the one before it. */
export function fortnightOf(date: IsoDate): DateRange {
  const { from, to } = weekRange(date);
  return { from: addDays(from, -7), to };
}

export const useStudentDays = (dates: DateRange) =>
  useLive(studentDaysFeed(useSubject(), dates));

/** A student's days around a date, and the time up to which an open session counts. */
export function useStudentStats(date: IsoDate) {
  const days = useStudentDays(fortnightOf(date));
  const now = useNow(at =>
    days.data
      ?.slice(-1)
      .map(day => [totalsUpTo(day, at).studyMinutes, lacksExit(day, at)]),
  );
  return { ...days, now: days.staleSince ?? now };
}

export function useBranchStats(dates: DateRange) {
  const days = useLive(branchDaysFeed(useBranch().id, dates), {
    paused: !useIsFocused(),
  });
  const now = useNow(at => Math.floor(at / MINUTE));
  return { ...days, now: days.staleSince ?? now };
}
