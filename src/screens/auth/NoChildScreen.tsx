import { EmptyState, LinkButton, Page, PillButton } from '../../components';
import { useSignOut } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

export function NoChildScreen({ navigation }: ScreenProps<'NoChild'>) {
  const { t } = useWords();
  const signOut = useSignOut();
  return (
    <Page centered>
      <EmptyState
        icon="users"
        title={t('auth.noChild')}
        hint={t('auth.addChildIntro')}
      />
      <PillButton
        label={t('auth.addChild')}
        onPress={() => navigation.navigate('AddChild')}
      />
      <LinkButton
        label={t('account.profile')}
        onPress={() => navigation.navigate('Profile')}
      />
      <LinkButton label={t('settings.signOut')} onPress={signOut} />
    </Page>
  );
}
