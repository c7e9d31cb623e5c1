import type { Student } from '../../../domain/branch/model';
import { Notice } from '../../components';
import { useWords } from '../../i18n';

/** Shows for a student who has left, or is about to move. */
export function EnrollmentNotice({
  student: { name, active, transfer },
}: {
  student: Student;
}) {
  const { t, date } = useWords();
  if (!active) {
    return <Notice text={t('home.left', { name })} />;
  }
  return (
    transfer && (
      <Notice
        tone="warning"
        text={t('home.moving', {
          branch: transfer.branchName,
          date: date(transfer.on),
          badge: transfer.badge,
        })}
      />
    )
  );
}
