import { Page, TextCard, TitleBar } from '../../components';
import { useWords } from '../../i18n';

const TOPICS = ['account', 'records', 'chat', 'payments', 'phone'] as const;

export function PrivacyScreen() {
  const { t } = useWords();
  return (
    <Page header={<TitleBar title={t('privacy.title')} />}>
      {TOPICS.map(topic => (
        <TextCard
          key={topic}
          title={t(`privacy.${topic}.title`)}
          text={t(`privacy.${topic}.text`)}
        />
      ))}
    </Page>
  );
}
