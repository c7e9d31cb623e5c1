import { compact, union } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { usePhoneState } from '../../redux';
import { allFeeds, branchesFeed, studentsFeed } from '../../services';
import { useMember } from '../auth/useSession';
import { useLive, type Live } from '../data/useLive';
import type { Scope } from './useScope';

export function useLiveScope(): Live<Scope> {
  const member = useMember();
  const selectedId = usePhoneState(({ session }) => session.selectedStudentId);
  const live = useLive(
    allFeeds([
      branchesFeed(union(member.branchIds, member.formerBranchIds)),
      studentsFeed(member.studentIds),
    ]),
  );
  const { data, staleSince } = live;

  const scope = useMemo(() => {
    const branches = compact(data?.[0] ?? []);
    const students = compact(data?.[1] ?? []);
    const student = students.find(({ id }) => id === selectedId) ?? students[0];
    const branch = branches.find(
      ({ id }) => id === (student?.branchId ?? member.branchId),
    );
    return branch && { branch, branches, student, students, staleSince };
  }, [data, selectedId, member.branchId, staleSince]);

  // While links change there is a moment with no scope. The screens stay up through it.
  const [last, setLast] = useState(scope);
  if (scope && scope !== last) {
    setLast(scope);
  }
  return { ...live, data: scope ?? last };
}
