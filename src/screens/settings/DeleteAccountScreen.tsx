import {
  Page,
  SubmitButton,
  TextCard,
  TextField,
  TitleBar,
} from '../../components';
import { useDeletionForm, useMember } from '../../hooks';
import { useWords } from '../../i18n';

export function DeleteAccountScreen() {
  const { t } = useWords();
  const { role } = useMember();
  const form = useDeletionForm();
  return (
    <Page
      header={<TitleBar title={t('account.delete')} />}
      footer={
        <SubmitButton
          form={form}
          kind="danger"
          label={t('account.deleteForGood')}
        />
      }
    >
      <TextCard
        edge="danger"
        title={t('account.erasedTitle')}
        text={t(`account.erased.${role}`)}
      />
      <TextCard
        edge="muted"
        title={t('account.keptTitle')}
        text={t(`account.kept.${role}`)}
      />
      <TextField
        {...form.field('password')}
        kind="password"
        label={t('account.currentPassword')}
        hint={t('common.noUndo')}
      />
    </Page>
  );
}
