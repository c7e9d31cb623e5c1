import { DateTimeField, Page, SubmitButton, TitleBar } from '../../components';
import {
  useCallForm,
  useLeaveGuard,
  useRequestId,
  useToday,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { ContactFields } from './ContactFields';
import { StudentFields } from './StudentFields';

export function EnrollStudentScreen({
  navigation,
}: ScreenProps<'EnrollStudent'>) {
  const { t } = useWords();
  const form = useCallForm(
    'enrollStudent',
    {
      name: '',
      badge: '',
      seat: '',
      homeroomTeacherId: '',
      enrolledOn: useToday(),
      email: '',
      phone: '',
      requestId: useRequestId(),
    },
    ({ studentId, badge, ...issued }, { name }) =>
      navigation.replace('IssuedCode', {
        name,
        issued,
        student: { id: studentId, name, badge },
      }),
  );
  useLeaveGuard(form);
  return (
    <Page
      header={<TitleBar title={t('members.enroll')} />}
      footer={<SubmitButton form={form} label={t('members.enrollAction')} />}
    >
      <StudentFields field={form.field} badgeHint={t('members.badgeHint')} />
      <DateTimeField
        {...form.field('enrolledOn')}
        mode="date"
        label={t('members.enrolledOn')}
      />
      <ContactFields field={form.field} hint={t('members.contactHint')} />
    </Page>
  );
}
