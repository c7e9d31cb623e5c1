import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Student } from '../../../domain/branch/model';
import {
  Card,
  Divider,
  FactRow,
  IconButton,
  MenuRow,
  Page,
  Stack,
  TitleBar,
} from '../../components';
import {
  useBranch,
  useMember,
  useMemberChoices,
  useOfflineBanner,
  useStudentAccount,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { contactText } from '../../utils';
import { AboutStudent } from '../home/AboutStudent';
import { EnrollmentNotice } from '../home/EnrollmentNotice';
import { ResetRecord } from '../settings/ResetRecord';
import { ResetCodeRow } from './ResetCodeRow';
import { StudentFamily } from './StudentFamily';
import { EditStudentSheet, TransferSheet } from './StudentSheets';

function StudentRecord({ student }: { student: Student }) {
  const { t, date } = useWords();
  const { navigate } = useNavigation();
  const { manager } = useMember();
  const { teachers } = useBranch();
  const account = useStudentAccount();
  const choices = useMemberChoices()({
    ...student,
    role: 'student',
    manager: false,
  });
  const [sheet, setSheet] = useState<'edit' | 'transfer' | null>(null);
  const Open = sheet === 'edit' ? EditStudentSheet : TransferSheet;
  const { id, name, active, transfer } = student;
  return (
    <Page
      header={
        <TitleBar
          title={name}
          action={
            active && (
              <IconButton
                icon="pencil"
                label={t('common.edit')}
                onPress={() => setSheet('edit')}
              />
            )
          }
        />
      }
      banner={useOfflineBanner(account)}
    >
      <EnrollmentNotice student={student} />
      <Card>
        <FactRow label={t('members.name')} value={name} />
        <FactRow
          label={t('seats.one')}
          value={student.seat ?? t('common.none')}
        />
        <FactRow label={t('members.badge')} value={student.badge} />
        <FactRow
          label={t('members.homeroom')}
          value={
            teachers.find(teacher => teacher.id === student.homeroomTeacherId)
              ?.name ?? t('common.none')
          }
        />
        <FactRow
          label={t('members.enrolledOn')}
          value={date(student.enrolledOn, 'full')}
        />
        {(['email', 'phone'] as const).map(
          kind =>
            account.data?.[kind] && (
              <FactRow
                key={kind}
                label={t(`account.${kind}`)}
                value={contactText(account.data[kind])!}
              />
            ),
        )}
      </Card>
      <StudentFamily />
      <Divider />
      <Stack>
        <MenuRow
          icon="chart-column"
          label={t('tabs.Stats')}
          onPress={() => navigate('StudentStats', { studentId: id })}
        />
        {manager && account.data?.login ? (
          <ResetCodeRow student={student} />
        ) : null}
        {manager && active && !transfer && (
          <MenuRow
            icon="building"
            label={t('members.transfer')}
            onPress={() => setSheet('transfer')}
          />
        )}
        {manager &&
          choices.map(choice => <MenuRow key={choice.label} {...choice} />)}
      </Stack>
      <ResetRecord student={student} />
      {sheet && <Open student={student} onClose={() => setSheet(null)} />}
    </Page>
  );
}

export function StudentRecordScreen({ route }: ScreenProps<'StudentRecord'>) {
  return (
    <AboutStudent studentId={route.params.studentId}>
      {student => <StudentRecord student={student} />}
    </AboutStudent>
  );
}
