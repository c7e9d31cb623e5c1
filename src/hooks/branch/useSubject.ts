import { studentsFeed, type Subject } from '../../services';
import { useMember } from '../auth/useSession';
import { useLive, type Live } from '../data/useLive';
import { useRoster } from './useRoster';
import { useScope, useStudent, type Scope } from './useScope';

/** The student in scope, as the member may ask about them. */
export function useSubject(): Subject {
  const { role, branchId } = useMember();
  const studentId = useStudent().id;
  return role === 'teacher' ? { studentId, branchId } : { studentId };
}

/** The scope in which a teacher sees one student as the family does. Null once the student is erased. */
export function useStudentScope(studentId: string): Live<Scope | null> {
  const own = useScope();
  const roster = useRoster();
  const listed = roster.data?.find(({ id }) => id === studentId);
  // The roster is at hand, offline too. Only a former student needs a read of their own.
  const former = useLive(listed ? null : studentsFeed([studentId]));
  const source = listed ? roster : former;
  const student = listed ?? former.data?.[0];
  return {
    ...source,
    data: student && {
      ...own,
      student,
      students: [student],
      staleSince: source.staleSince,
    },
  };
}
