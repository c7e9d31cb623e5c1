import { useState } from 'react';
import {
  Avatar,
  Card,
  FactRow,
  MenuRow,
  Page,
  Sheet,
  Stack,
  SubmitButton,
  TextField,
  TitleBar,
} from '../../components';
import { useCallForm, useMember } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { contactText } from '../../utils';
import { ContactFields } from '../members/ContactFields';

function ContactSheet({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const { email, phone } = useMember();
  const form = useCallForm(
    'saveContact',
    { email: email ?? '', phone: contactText(phone) ?? '', password: '' },
    onClose,
  );
  return (
    <Sheet title={t('account.editContact')} onClose={onClose}>
      <ContactFields field={form.field} hint={t('account.contactHint')} />
      <TextField
        {...form.field('password')}
        kind="password"
        label={t('account.currentPassword')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useWords();
  const { name, login, email, phone } = useMember();
  const [editing, setEditing] = useState(false);
  return (
    <Page header={<TitleBar title={t('account.profile')} />}>
      <Avatar large name={name} />
      <Card>
        <FactRow label={t('members.name')} value={name} />
        <FactRow label={t('account.signsInAs')} value={login ?? ''} />
        <FactRow label={t('account.email')} value={email ?? t('common.none')} />
        <FactRow
          label={t('account.phone')}
          value={contactText(phone) ?? t('common.none')}
        />
      </Card>
      <Stack>
        <MenuRow
          icon="mail"
          label={t('account.editContact')}
          onPress={() => setEditing(true)}
        />
        <MenuRow
          icon="lock"
          label={t('account.passwordTitle')}
          onPress={() => navigation.navigate('Password')}
        />
        <MenuRow
          icon="trash"
          danger
          label={t('account.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Stack>
      {editing && <ContactSheet onClose={() => setEditing(false)} />}
    </Page>
  );
}
