/** The keychain's secrets by service, and the part of react-native-keychain that the app uses. */
export const secrets = new Map<string, string>();

export const keychain = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(
    async ({ service }) =>
      secrets.has(service) && { password: secrets.get(service) },
  ),
  setGenericPassword: jest.fn(async (_, password, { service }) => {
    secrets.set(service, password);
    return { service };
  }),
  resetGenericPassword: jest.fn(async ({ service }) => secrets.delete(service)),
};
