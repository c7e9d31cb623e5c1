import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { AppState, Platform } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import type { PushMessage } from '../../../domain/push/model';
import { i18n } from '../../i18n';
import { storage } from '../../utils';
import type { Notifications } from '../capabilities';
import { reportCrash } from './crash-reports';

const LAUNCH_TAP_KEY = 'launchTap';

const taken = new Set<string>();
let waiting: PushMessage | undefined;
let onTap: ((message: PushMessage) => void) | undefined;

// One tap can be reported as an event and again as the launch's notification.
function take({ id, data }: Notification = {}) {
  if (id && data?.message && !taken.has(id)) {
    taken.add(id);
    waiting = JSON.parse(String(data.message));
  }
  if (waiting && onTap) {
    onTap(waiting);
    waiting = undefined;
  }
}

// Android hands a launch's intent over again when it restores the app from Recents.
async function takeLaunchTap() {
  const { notification } = (await notifee.getInitialNotification()) ?? {};
  const id = notification?.id;
  if (id && id !== (await storage.getItem(LAUNCH_TAP_KEY))) {
    await storage.setItem(LAUNCH_TAP_KEY, id);
    take(notification);
  }
}

async function hear({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    take(detail.notification);
  }
}

// notifee wants its background handler set as the bundle loads.
notifee.onBackgroundEvent(hear);
notifee.onForegroundEvent(hear);

export const notifications: Notifications = {
  isAllowed: async () =>
    (await notifee.getNotificationSettings()).authorizationStatus >=
    AuthorizationStatus.AUTHORIZED,
  ask: () => requestNotifications(['alert', 'badge', 'sound']),
  async show(message) {
    const { id, title, body, category, target } = message;
    const channelId = await notifee.createChannel({
      id: category,
      name: i18n.t(`notifications.categories.${category}`),
      importance: AndroidImportance.HIGH,
    });
    // Android reads a notification's text as HTML.
    const plain = Platform.OS === 'android' ? escape : String;
    await notifee.displayNotification({
      id: `${target.id} ${id}`,
      title: plain(title),
      body: plain(body),
      data: { message: JSON.stringify(message) },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
    // In the foreground the app keeps the badge true itself.
    if (
      AppState.currentState !== 'active' &&
      (category === 'chat' || category === 'announcements')
    ) {
      await notifee.incrementBadgeCount();
    }
  },
  onTap(handler) {
    onTap = handler;
    take();
    takeLaunchTap().catch(reportCrash);
    return () => {
      onTap = undefined;
    };
  },
  async dismissAbout(targetId) {
    for (const { id } of await notifee.getDisplayedNotifications()) {
      if (id?.startsWith(`${targetId} `)) {
        await notifee.cancelDisplayedNotification(id);
      }
    }
  },

  setBadge: count => notifee.setBadgeCount(count),
  async clear() {
    await Promise.all([
      notifee.cancelAllNotifications(),
      notifee.setBadgeCount(0),
    ]);
  },
};
