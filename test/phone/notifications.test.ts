import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { setImmediate as settled } from 'node:timers/promises';
import { Platform } from 'react-native';
import * as utils from '../../src/utils';
import { notificationOf, pushWithId } from './support/records';

// The phone's storage outlasts a launch.
jest.doMock('../../src/utils', () => utils);

/** Loads the adapter anew, as a launch does. */
function start(launchedBy?: object) {
  jest.resetModules();
  const notifee = require('@notifee/react-native').default;
  notifee.getInitialNotification.mockResolvedValue(
    launchedBy ? { notification: launchedBy } : null,
  );
  const { notifications } = require('../../src/device/phone/notifications');
  const emit = (listen: string, notification: object, type = EventType.PRESS) =>
    notifee[listen].mock.calls[0][0]({ type, detail: { notification } });
  async function hearTaps() {
    const heard = [];
    const stop = notifications.onTap(message => heard.push(message));
    await settled();
    return { heard, stop };
  }
  return { notifee, notifications, emit, hearTaps };
}

test('a tap with the app closed is heard once, however often it is reported', async () => {
  const push = pushWithId('closed');
  const tapped = notificationOf(push);
  const app = start(tapped);
  await app.emit('onBackgroundEvent', tapped);
  const { heard, stop } = await app.hearTaps();
  await app.emit('onForegroundEvent', tapped);
  expect(heard).toEqual([push]);

  stop();
  expect((await app.hearTaps()).heard).toEqual([]);
  expect((await start(tapped).hearTaps()).heard).toEqual([]);
});

test("a dismissal and a notification that is not the app's own are no taps", async () => {
  const app = start();
  const { heard } = await app.hearTaps();
  await app.emit(
    'onForegroundEvent',
    notificationOf(pushWithId('a')),
    EventType.DISMISSED,
  );
  await app.emit('onForegroundEvent', { id: 'foreign', data: {} });
  await app.emit('onForegroundEvent', notificationOf(pushWithId('b')));
  expect(heard).toEqual([pushWithId('b')]);
});

test('a waiting tap is heard even if notifee cannot say what launched the app', async () => {
  const app = start();
  const failure = new Error('No activity');
  app.notifee.getInitialNotification.mockRejectedValue(failure);
  await app.emit('onBackgroundEvent', notificationOf(pushWithId('c')));
  expect((await app.hearTaps()).heard).toEqual([pushWithId('c')]);
  expect(require('@sentry/react-native').captureException).toHaveBeenCalledWith(
    failure,
  );
});

test("a push shows as plain text in its category's channel, or fails with notifee", async () => {
  const { notifee, notifications } = start();
  const push = pushWithId('d');
  await notifications.show(push);
  expect(notifee.createChannel.mock.calls).toMatchObject([
    [{ id: 'chat', name: 'Chat' }],
  ]);
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    ...notificationOf(push),
    body: Platform.select({
      ios: push.body,
      android: 'Scores &lt;80 &amp; retests',
    }),
    android: { channelId: 'chat' },
  });

  notifee.displayNotification.mockRejectedValueOnce(new Error('No icon'));
  await expect(notifications.show(push)).rejects.toThrow('No icon');
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('with permission %s, being allowed is %s', async (status, allowed) => {
  const { notifee, notifications } = start();
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await notifications.isAllowed()).toBe(allowed);
});

test('asking takes a refusal as an answer, and fails with the system', async () => {
  const { notifications } = start();
  const { requestNotifications } = require('react-native-permissions');
  requestNotifications
    .mockResolvedValueOnce({ status: 'blocked' })
    .mockRejectedValueOnce(new Error('No activity'));
  await notifications.ask();
  expect(requestNotifications).toHaveBeenCalledWith([
    'alert',
    'badge',
    'sound',
  ]);
  await expect(notifications.ask()).rejects.toThrow('No activity');
});

test.each([
  ['background', 'chat', 1],
  ['background', 'attendance', 0],
  ['active', 'chat', 0],
])(
  'with the app %s, a push about %s adds %i to the badge',
  async (state, category, added) => {
    const { notifee, notifications } = start();
    require('react-native').AppState.currentState = state;
    await notifications.show({ ...pushWithId('e'), category });
    expect(notifee.incrementBadgeCount).toHaveBeenCalledTimes(added);
  },
);

test('clearing removes the notifications and the badge', async () => {
  const { notifee, notifications } = start();
  await notifications.setBadge(3);
  await notifications.clear();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(notifee.setBadgeCount.mock.calls).toEqual([[3], [0]]);
});
