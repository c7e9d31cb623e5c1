import {
  Page,
  showToast,
  SubmitButton,
  TextField,
  TitleBar,
} from '../../components';
import { usePasswordForm } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const { t } = useWords();
  const form = usePasswordForm(() => {
    showToast(t('account.passwordSaved'));
    navigation.goBack();
  });
  return (
    <Page
      header={<TitleBar title={t('account.passwordTitle')} />}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        {...form.field('password')}
        kind="password"
        label={t('account.currentPassword')}
      />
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
