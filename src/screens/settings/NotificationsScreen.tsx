import type { Role } from '../../../domain/auth/model';
import type { PushCategory } from '../../../domain/push/model';
import {
  Loaded,
  Notice,
  Page,
  PillButton,
  SwitchRow,
  TitleBar,
  type IconName,
} from '../../components';
import {
  useMember,
  useNotificationSettings,
  useOfflineBanner,
  useVendors,
} from '../../hooks';
import { useWords } from '../../i18n';

const CATEGORIES: { category: PushCategory; icon: IconName; roles?: Role[] }[] =
  [
    { category: 'attendance', icon: 'door-open', roles: ['parent'] },
    { category: 'announcements', icon: 'megaphone' },
    { category: 'chat', icon: 'message-circle' },
    { category: 'payments', icon: 'utensils', roles: ['parent', 'student'] },
    { category: 'mentoring', icon: 'graduation-cap' },
  ];

export function NotificationsScreen() {
  const { t } = useWords();
  const { role } = useMember();
  const { push } = useVendors();
  const settings = useNotificationSettings();
  return (
    <Page
      header={<TitleBar title={t('notifications.title')} />}
      banner={useOfflineBanner(settings)}
    >
      {!push && <Notice text={t('notifications.notSetUp')} />}
      {push && settings.denied && (
        <>
          <Notice tone="warning" text={t('notifications.denied')} />
          <PillButton
            kind="outlined"
            label={t('common.openSettings')}
            onPress={settings.allow}
          />
        </>
      )}
      <Loaded source={settings}>
        {prefs =>
          CATEGORIES.filter(({ roles }) => roles?.includes(role) ?? true).map(
            ({ category, icon }) => (
              <SwitchRow
                key={category}
                icon={icon}
                label={t(`notifications.categories.${category}`)}
                value={prefs[category]}
                disabled={settings.offline}
                onChange={on => settings.change({ [category]: on })}
              />
            ),
          )
        }
      </Loaded>
    </Page>
  );
}
