import { Page, PersonRow, PillButton, Stack, TitleBar } from '../../components';
import { useScope } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { dotted } from '../../utils';
import { ResetRecord } from './ResetRecord';

export function LinkedStudentsScreen({
  navigation,
}: ScreenProps<'LinkedStudents'>) {
  const { t } = useWords();
  const { students, branches } = useScope();
  return (
    <Page
      header={<TitleBar title={t('account.linkedStudents')} />}
      footer={
        <PillButton
          icon="plus"
          label={t('auth.addChild')}
          onPress={() => navigation.navigate('AddChild')}
        />
      }
    >
      {students.map(student => (
        <Stack key={student.id}>
          <PersonRow
            name={student.name}
            detail={dotted(
              branches.find(({ id }) => id === student.branchId)?.name,
              student.seat,
            )}
            tag={
              student.active
                ? null
                : { label: t('members.removed'), tone: 'muted' }
            }
          />
          <ResetRecord student={student} />
        </Stack>
      ))}
    </Page>
  );
}
