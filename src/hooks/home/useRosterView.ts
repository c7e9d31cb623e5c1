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

/** The roster as a teacher narrows it: by where students are, and by name or seat. */
export function useRosterView() {
  const roster = useRoster();
  const today = useToday();
  const frame = frameOf(useBranch(), today);
  const now = useNow(at => [at >= frame.opensAt, at >= frame.closesAt]);
  const [filter, setFilter] = useState<Whereabouts | null>(null);
  const [search, setSearch] = useState('');
  const whereIs = ({ live }: Student) =>
    whereaboutsOf(live, today, roster.staleSince ?? now);
  // Someone whose first day is still to come is not missing.
  const due = (student: Student) => isEnrolledOn(student, today);
  return {
    roster,
    today,
    frame,
    filter,
    search,
    setSearch,
    /** Nobody is absent on a closed day, or before opening. */
    expected: !frame.closed && now >= frame.opensAt,
    toggleFilter: (where: Whereabouts) =>
      setFilter(where === filter ? null : where),
    counts: countBy(roster.data?.filter(due) ?? [], whereIs) as Partial<
      Record<Whereabouts, number>
    >,
    shown: roster.data?.filter(
      student =>
        (!filter || (due(student) && whereIs(student) === filter)) &&
        matchesSearch(search, student.name, student.seat),
    ),
  };
}
