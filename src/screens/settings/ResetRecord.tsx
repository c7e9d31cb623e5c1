import type { Student } from '../../../domain/branch/model';
import { Text } from '../../components';
import { useBranch } from '../../hooks';
import { useWords } from '../../i18n';

/** The password reset codes that managers have issued for a student. */
export function ResetRecord({ student }: { student: Student }) {
  const { t, dateAndTime } = useWords();
  const { timezone } = useBranch(student.branchId);
  return student.resets.map(({ byName, at }, index) => (
    <Text key={index} size="small" tone="muted">
      {t('account.resetIssued', {
        name: byName,
        time: dateAndTime(at, timezone),
      })}
    </Text>
  ));
}
