import { useState } from 'react';
import { calls } from '../../../domain/calls';
import {
  Checkbox,
  CodeField,
  LinkButton,
  Page,
  Row,
  SubmitButton,
  Text,
  TextField,
  TitleBar,
} from '../../components';
import { useSignIn, useSubmitForm } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

export function InvitationScreen({ navigation }: ScreenProps<'Invitation'>) {
  const { t } = useWords();
  const { signInByCode } = useSignIn();
  const [stay, setStay] = useState(true);
  const form = useSubmitForm(
    calls.redeemInvitation.input,
    { code: '', login: '', password: '' },
    input => signInByCode('redeemInvitation', input, stay),
  );
  return (
    <Page
      header={<TitleBar title={t('auth.joinTitle')} />}
      footer={<SubmitButton form={form} label={t('auth.join')} />}
    >
      <Text tone="muted">{t('auth.joinIntro')}</Text>
      <CodeField {...form.field('code')} label={t('auth.code')} />
      <TextField
        {...form.field('login')}
        kind="login"
        label={t('auth.login')}
        hint={t('auth.loginHint')}
      />
      <TextField
        {...form.field('password')}
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        onSubmit={form.submit}
      />
      <Row spread wrap>
        <Checkbox label={t('auth.stay')} value={stay} onChange={setStay} />
        <LinkButton
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </Page>
  );
}
