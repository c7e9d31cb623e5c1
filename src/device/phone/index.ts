import { getReactNativePersistence } from 'firebase/auth';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../capabilities';
import { reportCrash } from './crash-reports';
import { DateTimeInput } from './DateTimeInput';
import { keyStore } from './key-store';

export { startCrashReports } from './crash-reports';

export const phone: Device = {
  signInPersistence: getReactNativePersistence(keyStore),
  hideSplash: () => BootSplash.hide({ fade: true }),
  reportCrash,
  DateTimeInput,
};
