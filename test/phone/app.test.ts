import notifee from '@notifee/react-native';
import { captureException } from '@sentry/react-native';
import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Appearance, Linking, Modal, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import ImagePicker from 'react-native-image-crop-picker';
import { openSettings, requestNotifications } from 'react-native-permissions';
import { Path } from 'react-native-svg';
import { i18n } from '../../src/i18n';
import en from '../../src/i18n/locales/en.json';
import { keychain, secrets } from './support/keychain';
import {
  heading,
  launch,
  rememberVisit,
  SIGN_IN_KEY,
  storeSignIn,
  tap,
  uninstall,
} from './support/launch';
import { nativeError } from './support/native-error';
import {
  NOON,
  notificationOf,
  parent,
  pushWithId,
  student,
  teacher,
} from './support/records';

jest.useFakeTimers({ now: NOON, advanceTimers: true });
configure({ asyncUtilTimeout: 10_000 });

afterEach(async () => {
  await uninstall();
  expect(captureException).not.toHaveBeenCalled();
});

describe('an offline launch with no vendors', () => {
  test.each([
    {
      member: parent,
      home: /Minjun/,
      screens: [
        en.announcements.title,
        en.mentoring.title,
        en.account.linkedStudents,
      ],
    },
    {
      member: teacher,
      home: student.name,
      screens: [en.members.title, en.reports.title, en.branch.settings],
    },
  ])(
    'takes a $member.role through the tabs and the stack',
    async ({ member, home, screens }) => {
      await rememberVisit(member);
      await launch();
      expect(await screen.findAllByText(home)).not.toHaveLength(0);
      expect(screen.getByText(/^Offline — last updated/)).toBeOnTheScreen();
      expect(BootSplash.hide).toHaveBeenCalled();

      for (const name of ['Stats', 'Chat', 'Meals', 'More']) {
        await tap(name);
        expect(screen.getByRole('button', { name })).toBeSelected();
      }
      for (const title of screens) {
        await tap(new RegExp(`^${title}`));
        expect(await heading(title)).toBeOnTheScreen();
        await tap('Back');
      }
      expect(await heading(member.name)).toBeOnTheScreen();
    },
  );

  test('draws the chart of a saved day', async () => {
    await rememberVisit(parent);
    await launch();
    await tap('Stats');
    const chart = await screen.findByRole('img', {
      name: new RegExp(en.stats.byHour),
    });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    // The session from 08:50 to 10:20 touches three hours.
    expect(chart.findAllByType(Path)).toHaveLength(3);
  });

  test('says that attaching and push are not set up', async () => {
    await rememberVisit(parent);
    await launch();
    await tap('Chat');
    await tap(/Sora Lee/);
    await tap('Attach');
    expect(await screen.findByText(en.errors.mediaNotSetUp)).toBeOnTheScreen();
    // The toast slides in and out.
    await act(() => jest.advanceTimersByTimeAsync(8000));

    await tap('Back');
    await tap('More');
    await tap('Notifications');
    expect(screen.getByText(en.notifications.notSetUp)).toBeOnTheScreen();
    expect(requestNotifications).not.toHaveBeenCalled();
  });
});

test('a push tapped while the app is closed opens its screen, once', async () => {
  await rememberVisit(parent);
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: notificationOf(pushWithId('closed')),
  });
  await launch();
  expect(await heading(teacher.name)).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByRole('button', { name: 'Home' })).toBeSelected();
});

test("opening a room takes its notifications out of the tray, and no other's", async () => {
  const [own, other] = [
    pushWithId('own'),
    { ...pushWithId('other'), target: { screen: 'ChatRoom', id: 'p1_t12' } },
  ].map(notificationOf);
  notifee.getDisplayedNotifications.mockResolvedValueOnce([own, other]);
  await rememberVisit(parent);
  await launch();
  await tap('Chat');
  await tap(/Sora Lee/);
  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([[own.id]]);
});

test("the chosen theme reaches the system's keyboard and dialogs", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await rememberVisit(parent);
  await launch();
  await tap('More');
  await tap(en.settings.appearance);
  fireEvent.press(screen.getByRole('radio', { name: en.themes.system }));
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test('the privacy policy opens before there is an account', async () => {
  const privacyPolicyUrl = 'https://example.com/privacy';
  await launch({ privacyPolicyUrl });
  await tap(en.auth.enterCode);
  await tap(en.privacy.title);
  await tap(en.privacy.policy);
  expect(Linking.openURL).toHaveBeenCalledWith(privacyPolicyUrl);
});

test('a code is typed on a Latin keyboard', async () => {
  await launch();
  await tap(en.auth.enterCode);
  const { inputMode, keyboardType } = screen.getByLabelText(en.auth.code).props;
  expect([inputMode, keyboardType]).toEqual([
    undefined,
    Platform.select({ ios: 'ascii-capable', android: 'visible-password' }),
  ]);
});

test.each(['getGenericPassword', 'setGenericPassword'])(
  'nothing is cleared when %s throws once at launch',
  async method => {
    await rememberVisit(parent);
    keychain[method].mockRejectedValueOnce(nativeError('E_CRYPTO_FAILED'));
    const auth = await launch();
    expect(auth.currentUser?.uid).toBe(parent.id);
    expect(await screen.findAllByText(/Minjun/)).not.toHaveLength(0);
    expect([...secrets.keys()]).toEqual([SIGN_IN_KEY]);
  },
);

test('a reinstall asks to sign in, and clears the sign-in that the keychain kept', async () => {
  storeSignIn(parent);
  const auth = await launch();
  expect(
    await screen.findByRole('button', { name: en.auth.signIn }),
  ).toBeOnTheScreen();
  await waitFor(() => expect(secrets.size).toBe(0));
  expect(auth.currentUser).toBeNull();
});

test.each([
  [en.files.camera, 'openCamera', 'E_NO_CAMERA_PERMISSION', 'cameraDenied'],
  [en.files.library, 'openPicker', 'E_NO_LIBRARY_PERMISSION', 'photosDenied'],
])(
  '"%s" without permission is explained, and leads to the system settings',
  async (choice, method, code, reason) => {
    ImagePicker[method].mockRejectedValueOnce(nativeError(code));
    await rememberVisit(parent);
    await launch({ vendors: { media: {} } });
    await tap('Chat');
    await tap(/Sora Lee/);
    await tap('Attach');
    const sheet = screen
      .UNSAFE_getAllByType(Modal)
      .find(({ props }) => props.visible);
    await tap(choice);
    if (Platform.OS === 'ios') {
      await act(async () => sheet.props.onDismiss());
    }
    expect(await screen.findByText(en.errors[reason])).toBeOnTheScreen();
    await tap('Open system settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

test('plurals read right without Intl.PluralRules', () => {
  const unsent = (lng, count) =>
    i18n.t('settings.signOutUnsent', { lng, count });
  expect(Intl.PluralRules).toBeUndefined();
  expect(unsent('en', 1)).toBe(
    en.settings.signOutUnsent_one.replace('{{count}}', '1'),
  );
  expect(unsent('en', 2)).toBe(
    en.settings.signOutUnsent_other.replace('{{count}}', '2'),
  );
  expect(unsent('ko', 1)).toContain('1개');
});
