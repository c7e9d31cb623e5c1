import { retry } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { MINUTE } from '../../../domain/common/calendar';
import type { PushMessage, PushTarget } from '../../../domain/push/model';
import { useDevice } from '../../device';
import { useWords } from '../../i18n';
import { registerToken } from '../../services';
import { useAnnouncementNews } from '../announcements/useAnnouncements';
import { useMember } from '../auth/useSession';
import { useUnreadMessages } from '../chat/useRooms';
import { useVendors } from '../common/useVendors';
import { useOffline } from '../data/useOffline';

/** Keeps this phone registered for the member's pushes, and the app icon's badge true. */
export function usePushRegistration() {
  const { push } = useVendors();
  const { notifications, reportCrash } = useDevice();
  const { id, validSince } = useMember();
  const { language } = useWords();
  const offline = useOffline();
  const unread = useUnreadMessages() + useAnnouncementNews().allUnread;

  // A new password removes the member's tokens, and shows here as a new `validSince`.
  useEffect(() => {
    if (!push || offline) {
      return;
    }
    const stop = new AbortController();
    retry(() => registerToken(push, id, language), {
      signal: stop.signal,
      delay: MINUTE,
    }).catch(() => {});
    return () => stop.abort();
  }, [push, id, language, offline, validSince]);

  useEffect(() => {
    if (push) {
      notifications.ask().catch(reportCrash);
    }
  }, [push, notifications, reportCrash]);

  useEffect(() => {
    notifications.setBadge(unread).catch(reportCrash);
  }, [unread, notifications, reportCrash]);
}

/** Hears taps on the member's own notifications. */
export function usePushTaps(open: (target: PushTarget) => void) {
  const { notifications } = useDevice();
  const { id } = useMember();
  const onTap = useEffectEvent(
    ({ userId, target }: PushMessage) => userId === id && open(target),
  );
  useEffect(
    () => notifications.onTap(message => onTap(message)),
    [notifications],
  );
}
