import { SECOND } from '../../../domain/common/calendar';
import type { PushMessage } from '../../../domain/push/model';
import type { Notifications } from '../../../src/device';

/** Set this key in localStorage to see the app as it is with notifications denied. */
const DENIED = 'notifications-denied';

let onTap: ((message: PushMessage) => void) | undefined;

const element = (tag: string, properties: object) =>
  Object.assign(document.createElement(tag), properties);

const clear = async () => document.querySelector('.notification')?.remove();

const isAllowed = async () => !localStorage.getItem(DENIED);

export const allowNotifications = async () => localStorage.removeItem(DENIED);

/** A banner at the top of the page, where a phone would show its own. */
export const notifications: Notifications = {
  isAllowed,
  ask: isAllowed,
  async show(message) {
    if (await isAllowed()) {
      const banner = element('button', {
        id: `about-${message.target.id}`,
        className: 'notification',
        onclick() {
          banner.remove();
          onTap?.(message);
        },
      });
      banner.append(element('b', { textContent: message.title }), message.body);
      await clear();
      document.getElementById('root')!.append(banner);
      setTimeout(() => banner.remove(), 8 * SECOND);
    }
  },
  onTap(handler) {
    onTap = handler;
    return () => (onTap = undefined);
  },
  dismissAbout: async targetId =>
    document.getElementById(`about-${targetId}`)?.remove(),
  async setBadge(count) {
    document.title = count > 0 ? `(${count}) Seatglow` : 'Seatglow';
  },
  async clear() {
    await Promise.all([clear(), notifications.setBadge(0)]);
  },
};
