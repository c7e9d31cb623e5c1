import { countBy } from 'es-toolkit';
import { useState } from 'react';
import {
  whereaboutsOf,
  type Whereabouts,
} from '../../../domain/attendance/presence';
import { frameOf } from '../../../domain/branch/hours';
import { isEnrolledOn, type Student } from '../../../domain/branch/model';
import { matchesSearch } from '../../utils';
import { useRoster } from '../branch/useRoster';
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

/** The roster as a teacher narrows it: by where students are, and by name or seat. */
export function useRosterView() {
  const roster = useRoster();
  const { whereIs, ...day } = useWhereabouts(roster.staleSince);
  const [filter, setFilter] = useState<Whereabouts | null>(null);
  const [search, setSearch] = useState('');
  // Someone whose first day is still to come is not missing.
  const due = (student: Student) => isEnrolledOn(student, day.today);
  return {
    ...day,
    roster,
    filter,
    search,
    setSearch,
    toggleFilter: (where: Whereabouts) =>
      setFilter(where === filter ? null : where),
    counts: countBy(roster.data?.filter(due) ?? [], whereIs) as Partial<
      Record<Whereabouts, number>
    >,
    shows: (student: Student | undefined, seat: string | null) =>
      (!filter ||
        (student !== undefined &&
          due(student) &&
          whereIs(student) === filter)) &&
      matchesSearch(search, student?.name ?? null, seat),
  };
}
