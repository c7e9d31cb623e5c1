import type { Student } from '../../../domain/branch/model';
import {
  Loaded,
  Notice,
  SelectField,
  Sheet,
  SubmitButton,
  Text,
} from '../../components';
import { useAsked, useCallForm, useStudentForm } from '../../hooks';
import { useWords } from '../../i18n';
import { sortedBy } from '../../utils';
import { StudentFields } from './StudentFields';

interface StudentSheetProps {
  student: Student;
  onClose(): void;
}

export function EditStudentSheet({ student, onClose }: StudentSheetProps) {
  const { t } = useWords();
  const form = useStudentForm(student, onClose);
  return (
    <Sheet title={student.name} onClose={onClose}>
      <StudentFields field={form.field} badgeHint={t('members.newBadgeHint')} />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

export function TransferSheet({ student, onClose }: StudentSheetProps) {
  const { t } = useWords();
  const form = useCallForm(
    'transferStudent',
    { studentId: student.id, branchId: '' },
    onClose,
  );
  return (
    <Sheet title={t('members.transfer')} onClose={onClose}>
      <Loaded source={useAsked('listBranches', {})}>
        {branches =>
          branches.length === 0 ? (
            <Notice text={t('members.noOtherBranch')} />
          ) : (
            <>
              <Text tone="muted">
                {t('members.transferBody', { name: student.name })}
              </Text>
              <SelectField
                {...form.field('branchId')}
                label={t('branch.title')}
                options={sortedBy(branches, ({ name }) => name).map(
                  ({ id, name }) => ({ value: id, label: name }),
                )}
              />
              <SubmitButton
                form={form}
                kind="danger"
                label={t('members.transferAction')}
              />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
