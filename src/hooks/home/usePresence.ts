import { presenceOf } from '../../../domain/attendance/presence';
import type { Student } from '../../../domain/branch/model';
import type { IsoDate } from '../../../domain/common/calendar';
import { useNow } from '../common/useClock';

/** A student's day as it stands. The minutes tick, but never past what the phone knows. */
export function usePresence(
  { live }: Student,
  today: IsoDate,
  staleSince: number | null,
) {
  const at = (now: number) => presenceOf(live, today, staleSince ?? now);
  return at(
    useNow(now => {
      const { where, studyMinutes } = at(now);
      return [where, studyMinutes];
    }),
  );
}
