import type { ReactNode } from 'react';
import type { Student } from '../../../domain/branch/model';
import { Found } from '../../components';
import { ScopeContext, useStudentScope } from '../../hooks';

interface AboutStudentProps {
  studentId: string;
  children(student: Student): ReactNode;
}

/** Puts one student in scope, so that a teacher's screen can be built from the family's parts. */
export function AboutStudent({ studentId, children }: AboutStudentProps) {
  return (
    <Found source={useStudentScope(studentId)}>
      {scope => (
        <ScopeContext value={scope}>{children(scope.student!)}</ScopeContext>
      )}
    </Found>
  );
}
