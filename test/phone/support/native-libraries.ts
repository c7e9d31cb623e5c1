import { files } from './disk';
import { secrets } from './keychain';

// The mocks that libraries publish.
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

// MMKV keeps its values in memory under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./disk').fs);
jest.mock('react-native-keychain', () => require('./keychain').keychain);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: false });
    return () => {};
  },
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));
jest.mock('react-native-inappbrowser-reborn', () => ({
  open: jest.fn(),
  openAuth: jest.fn(),
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));

beforeEach(() => {
  files.clear();
  secrets.clear();
});
