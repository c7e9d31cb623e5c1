import {
  DateTimeField,
  Page,
  SubmitButton,
  TextField,
  TitleBar,
} from '../../components';
import {
  useCallForm,
  useLeaveGuard,
  useRequestId,
  useToday,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { ContactFields } from './ContactFields';
import { HomeroomField } from './HomeroomField';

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
  useLeaveGuard(form.unsaved);
  return (
    <Page
      header={<TitleBar title={t('members.enroll')} />}
      footer={<SubmitButton form={form} label={t('members.enrollAction')} />}
    >
      <TextField
        {...form.field('name')}
        kind="name"
        icon="user"
        label={t('members.name')}
      />
      <TextField
        {...form.field('badge')}
        kind="verbatim"
        icon="id-card"
        label={t('members.badge')}
        hint={t('members.badgeHint')}
      />
      <TextField
        {...form.field('seat')}
        kind="label"
        icon="armchair"
        label={t('members.seatOptional')}
      />
      <HomeroomField {...form.field('homeroomTeacherId')} />
      <DateTimeField
        {...form.field('enrolledOn')}
        mode="date"
        label={t('members.enrolledOn')}
      />
      <ContactFields field={form.field} hint={t('members.contactHint')} />
    </Page>
  );
}
