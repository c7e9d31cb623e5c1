import { compact, union } from 'es-toolkit';
import { createContext, useContext, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { branchDateAt } from '../../../domain/branch/hours';
import type { Branch, Student } from '../../../domain/branch/model';
import { studentSelected, usePhoneState } from '../../redux';
import { allFeeds, branchesFeed, studentsFeed } from '../../services';
import { useMember } from '../auth/useSession';
import { useClock } from '../common/useClock';
import { useLive, type Live } from '../data/useLive';

/** What every screen is about. For a parent, the selected child decides the branch. */
export interface Scope {
  branch: Branch;
  branches: Branch[];
  /** The student, or a parent's selected child. A teacher has none. */
  student: Student | undefined;
  students: Student[];
  staleSince: number | null;
}

export const ScopeContext = createContext<Scope | null>(null);

export const useScope = () => useContext(ScopeContext)!;

/** The branch in scope, or the one that a record names, if it is among the member's. */
export function useBranch(id?: string) {
  const { branch, branches } = useScope();
  return branches.find(one => one.id === id) ?? branch;
}

/** The student whom a family's screen is about. */
export const useStudent = () => useScope().student!;

export function useToday() {
  const branch = useBranch();
  return useClock(now => branchDateAt(branch, now));
}

export function useSelectStudent() {
  const dispatch = useDispatch();
  return (studentId: string) => dispatch(studentSelected(studentId));
}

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
