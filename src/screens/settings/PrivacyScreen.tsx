import { Page, PillButton, TextCard, TitleBar } from '../../components';
import { usePrivacyPolicy } from '../../hooks';
import { useWords } from '../../i18n';

const TOPICS = [
  'account',
  'records',
  'chat',
  'payments',
  'phone',
  'keeping',
] as const;

export function PrivacyScreen() {
  const { t } = useWords();
  const openPolicy = usePrivacyPolicy();
  return (
    <Page header={<TitleBar title={t('privacy.title')} />}>
      {TOPICS.map(topic => (
        <TextCard
          key={topic}
          title={t(`privacy.${topic}.title`)}
          text={t(`privacy.${topic}.text`)}
        />
      ))}
      {openPolicy && (
        <PillButton
          kind="outlined"
          icon="shield"
          label={t('privacy.policy')}
          onPress={openPolicy}
        />
      )}
    </Page>
  );
}
