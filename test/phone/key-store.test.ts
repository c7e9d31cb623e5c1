import { keyStore } from '../../src/device/phone/key-store';
import { keychain } from './support/keychain';
import { nativeError } from './support/native-error';

test("Auth's probe key leaves the sign-in alone", async () => {
  await keyStore.setItem('user', 'token');
  await keyStore.setItem('probe', '1');
  await keyStore.removeItem('probe');
  expect(await keyStore.getItem('user')).toBe('token');
  expect(await keyStore.getItem('probe')).toBeNull();
});

test('a secret never moves to another phone', async () => {
  await keyStore.setItem('user', 'token');
  expect(keychain.setGenericPassword.mock.calls[0][2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
});

test.each([
  ['getItem', 'getGenericPassword'],
  ['setItem', 'setGenericPassword'],
  ['removeItem', 'resetGenericPassword'],
])('%s fails on a keychain that stays locked', async (operation, method) => {
  await keychain[method].withImplementation(
    () => Promise.reject(nativeError('E_KEYSTORE_ACCESS_ERROR')),
    () =>
      expect(keyStore[operation]('user', 'token')).rejects.toThrow(
        'E_KEYSTORE',
      ),
  );
});
