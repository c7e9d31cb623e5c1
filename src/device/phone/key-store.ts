import { retry } from 'es-toolkit';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// Auth takes one failure for "no store", and would launch signed out.
const patiently = <T>(work: () => Promise<T>) =>
  retry(work, { retries: 4, delay: 250 });

/** The keychain as Auth's storage. Each key has a service of its own, since a service holds one secret. */
export const keyStore = {
  async getItem(service: string) {
    const found = await patiently(() => getGenericPassword({ service }));
    return found ? found.password : null;
  },
  async setItem(service: string, value: string) {
    await patiently(() =>
      setGenericPassword('seatglow', value, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    );
  },
  async removeItem(service: string) {
    await patiently(() => resetGenericPassword({ service }));
  },
};
