import { useQuery } from '@tanstack/react-query';
import { PUSH_CATEGORIES, type PushCategory } from '../../../domain/push/model';
import { useDevice } from '../../device';
import { notificationPrefsFeed, saveNotificationPrefs } from '../../services';
import { useMember } from '../auth/useSession';
import { useAction } from '../common/useAction';
import { useInForeground } from '../common/useInForeground';
import { together } from '../data/together';
import { useLive } from '../data/useLive';

export function useNotificationSettings() {
  const { id } = useMember();
  const { notifications, openSystemSettings } = useDevice();
  const stored = useLive(notificationPrefsFeed(id));
  // Asked again on each return from the system's settings.
  const permission = useQuery({
    queryKey: ['notificationsAllowed', useInForeground()],
    queryFn: notifications.isAllowed,
  });
  const prefs = Object.fromEntries(
    PUSH_CATEGORIES.map(category => [
      category,
      stored.data?.[category] ?? true,
    ]),
  ) as Record<PushCategory, boolean>;
  const save = useAction((change: Partial<typeof prefs>) =>
    saveNotificationPrefs(id, { ...prefs, ...change }),
  );
  const allow = useAction(openSystemSettings, () => permission.refetch());
  return {
    ...together([stored], () => prefs),
    change: save.run,
    denied: permission.data === false,
    allow: allow.run,
  };
}
