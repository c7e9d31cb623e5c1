import {
  Page,
  SubmitButton,
  Text,
  TextField,
  TitleBar,
} from '../../components';
import { useCallForm, useLeaveGuard } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { ContactFields } from './ContactFields';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { t } = useWords();
  const { student } = route.params;
  const form = useCallForm(
    student ? 'inviteParent' : 'inviteTeacher',
    { studentId: student?.id, name: '', email: '', phone: '' },
    (issued, { name }) => navigation.replace('IssuedCode', { name, issued }),
  );
  useLeaveGuard(form);
  return (
    <Page
      header={
        <TitleBar
          title={t(student ? 'members.inviteParent' : 'members.inviteTeacher')}
        />
      }
      footer={<SubmitButton form={form} label={t('members.createCode')} />}
    >
      <Text tone="muted">
        {student
          ? t('members.inviteParentIntro', { name: student.name })
          : t('members.inviteTeacherIntro')}
      </Text>
      <TextField
        {...form.field('name')}
        kind="name"
        label={t('members.name')}
      />
      <ContactFields field={form.field} hint={t('members.contactHint')} />
    </Page>
  );
}
