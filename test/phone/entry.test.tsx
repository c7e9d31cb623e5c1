import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { getApps } from 'firebase/app';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import app from '../../app.json';

Object.assign(Config, { FIREBASE_API_KEY: 'key', FIREBASE_APP_ID: '' });
const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const Root = new Map(register.mock.calls).get(app.name)();

test('a release made without some settings names them, and starts no service', async () => {
  render(<Root />);

  expect(
    await screen.findByText(
      /lacks FIREBASE_PROJECT_ID, FIREBASE_APP_ID\./,
      {},
      { timeout: 30_000 },
    ),
  ).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
  expect(getApps()).toEqual([]);
  expect(Sentry.init).not.toHaveBeenCalled();
});
