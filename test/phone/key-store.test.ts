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

test('a keychain that stays locked fails, and is not taken for an empty one', async () => {
  await keychain.getGenericPassword.withImplementation(
    () => Promise.reject(nativeError('E_KEYSTORE_ACCESS_ERROR')),
    () => expect(keyStore.getItem('user')).rejects.toThrow('E_KEYSTORE'),
  );
});
