import { createContext, useContext } from 'react';
import { useDispatch } from 'react-redux';
import { branchDateAt } from '../../../domain/branch/hours';
import type { Branch, Student } from '../../../domain/branch/model';
import { studentSelected } from '../../redux';
import { useClock } from '../common/useClock';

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
