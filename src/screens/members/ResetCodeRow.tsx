import { useNavigation } from '@react-navigation/native';
import type { Student } from '../../../domain/branch/model';
import { MenuRow, useConfirm } from '../../components';
import { useCall } from '../../hooks';
import { useWords } from '../../i18n';

export function ResetCodeRow({ student: { id, name } }: { student: Student }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const issue = useCall('issueResetCode', ({ login, ...issued }) =>
    navigate('IssuedCode', { name: `${name} (${login})`, issued }),
  );
  const label = t('members.issueReset');
  return (
    <MenuRow
      icon="lock"
      label={label}
      onPress={() =>
        confirm({
          title: name,
          body: t('members.issueResetBody'),
          action: label,
          safe: true,
          onConfirm: () => issue.run({ studentId: id }),
        })
      }
    />
  );
}
