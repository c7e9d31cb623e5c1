import { mapValues } from 'es-toolkit';
import type { Student } from '../../../domain/branch/model';
import { calls } from '../../../domain/calls';
import { call } from '../../services';
import { useEdits } from '../common/useEdits';
import { useSubmitForm } from '../common/useSubmitForm';

export function useStudentForm(
  { id, name, badge, seat, homeroomTeacherId }: Student,
  onSaved: () => void,
) {
  const current = { studentId: id, name, badge, seat, homeroomTeacherId };
  const edited = useEdits(current);
  return useSubmitForm(
    calls.saveStudent.input,
    mapValues(current, value => value ?? ''),
    typed => call('saveStudent', edited(typed)),
    onSaved,
  );
}
