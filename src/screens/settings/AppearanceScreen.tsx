import { LANGUAGES } from '../../../domain/common/fields';
import {
  Divider,
  MenuRow,
  Page,
  SectionTitle,
  Stack,
  TitleBar,
} from '../../components';
import { usePreferences } from '../../hooks';
import { useWords } from '../../i18n';
import { THEME_CHOICES } from '../../themes';

export function AppearanceScreen() {
  const { t } = useWords();
  const preferences = usePreferences();
  return (
    <Page header={<TitleBar title={t('settings.appearance')} />}>
      <SectionTitle>{t('settings.language')}</SectionTitle>
      <Stack role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map(language => (
          <MenuRow
            key={language}
            label={t(`languages.${language}`)}
            checked={preferences.language === language}
            onPress={() => preferences.change({ language })}
          />
        ))}
      </Stack>
      <Divider />
      <SectionTitle>{t('settings.theme')}</SectionTitle>
      <Stack role="radiogroup" aria-label={t('settings.theme')}>
        {THEME_CHOICES.map(theme => (
          <MenuRow
            key={theme}
            label={t(`themes.${theme}`)}
            checked={preferences.theme === theme}
            onPress={() => preferences.change({ theme })}
          />
        ))}
      </Stack>
    </Page>
  );
}
