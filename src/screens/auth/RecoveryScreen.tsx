import { useState } from 'react';
import { calls } from '../../../domain/calls';
import {
  CodeField,
  LinkButton,
  Notice,
  Page,
  SubmitButton,
  Text,
  TextField,
  TitleBar,
} from '../../components';
import { useCallForm, useSignIn, useSubmitForm } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

function NewPasswordStep({
  login,
  sent,
  stay,
  onAskAgain,
}: {
  onAskAgain(): void;
  login: string;
  sent: boolean;
  stay: boolean;
}) {
  const { t } = useWords();
  const { signInByCode } = useSignIn();
  const form = useSubmitForm(
    calls.redeemResetCode.input,
    { login, code: '', newPassword: '' },
    input => signInByCode('redeemResetCode', input, stay),
  );
  return (
    <Page
      header={<TitleBar title={t('recovery.title')} />}
      footer={<SubmitButton form={form} label={t('recovery.finish')} />}
    >
      {sent && <Notice text={t('recovery.sent')} />}
      <TextField
        {...form.field('login')}
        kind="login"
        label={t('auth.login')}
      />
      <CodeField {...form.field('code')} label={t('members.codeTitle')} />
      <LinkButton label={t('members.resend')} onPress={onAskAgain} />
      <TextField
        {...form.field('newPassword')}
        kind="newPassword"
        label={t('account.newPassword')}
        hint={t('account.newPasswordHint')}
        onSubmit={form.submit}
      />
    </Page>
  );
}

export function RecoveryScreen({ route: { params } }: ScreenProps<'Recovery'>) {
  const { t } = useWords();
  const [step, setStep] = useState<'ask' | 'sent' | 'handedOver'>('ask');
  const form = useCallForm('sendResetCode', { login: params.login }, () =>
    setStep('sent'),
  );
  return step === 'ask' ? (
    <Page
      header={<TitleBar title={t('recovery.title')} />}
      footer={<SubmitButton form={form} label={t('recovery.send')} />}
    >
      <Text tone="muted">{t('recovery.intro')}</Text>
      <TextField
        {...form.field('login')}
        kind="login"
        hint={t('recovery.loginHint')}
        label={t('auth.login')}
        onSubmit={form.submit}
      />
      <LinkButton
        label={t('recovery.haveCode')}
        onPress={() => setStep('handedOver')}
      />
    </Page>
  ) : (
    <NewPasswordStep
      login={form.values.login}
      sent={step === 'sent'}
      stay={params.stay}
      onAskAgain={() => setStep('ask')}
    />
  );
}
