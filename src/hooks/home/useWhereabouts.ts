import { whereaboutsOf } from '../../../domain/attendance/presence';
import { frameOf } from '../../../domain/branch/hours';
import type { Student } from '../../../domain/branch/model';
import { useBranch, useToday } from '../branch/useScope';
import { useNow } from '../common/useClock';

/** Today at the branch, and where a student is, going by data that was last true at `staleSince`. */
export function useWhereabouts(staleSince: number | null) {
  const today = useToday();
  const frame = frameOf(useBranch(), today);
  const now = useNow(at => [at >= frame.opensAt, at >= frame.closesAt]);
  return {
    today,
    frame,
    /** Nobody is absent on a closed day, or before opening. */
    expected: !frame.closed && now >= frame.opensAt,
    whereIs: ({ live }: Student) =>
      whereaboutsOf(live, today, staleSince ?? now),
  };
}
