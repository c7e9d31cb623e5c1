import {
  CodeField,
  Page,
  showToast,
  SubmitButton,
  Text,
  TitleBar,
} from '../../components';
import { useCallForm, useSelectStudent } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

export function AddChildScreen({ navigation }: ScreenProps<'AddChild'>) {
  const { t } = useWords();
  const selectStudent = useSelectStudent();
  const form = useCallForm('addChild', { code: '' }, ({ studentId }) => {
    selectStudent(studentId);
    showToast(t('auth.childAdded'));
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  });
  return (
    <Page
      header={<TitleBar title={t('auth.addChild')} />}
      footer={<SubmitButton form={form} label={t('auth.linkChild')} />}
    >
      <Text tone="muted">{t('auth.addChildIntro')}</Text>
      <CodeField {...form.field('code')} label={t('auth.code')} />
    </Page>
  );
}
