import { countBy } from 'es-toolkit';
import { useState } from 'react';
import type { Whereabouts } from '../../../domain/attendance/presence';
import { isEnrolledOn, type Student } from '../../../domain/branch/model';
import { matchesSearch } from '../../utils';
import { useRoster } from '../branch/useRoster';
import { useWhereabouts } from './useWhereabouts';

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
      matchesSearch(search, student?.name, seat),
  };
}
