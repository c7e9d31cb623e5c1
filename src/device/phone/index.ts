import { getReactNativePersistence } from 'firebase/auth';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { openSettings } from 'react-native-permissions';
import type { Device } from '../capabilities';
import { reportCrash } from './crash-reports';
import { DateTimeInput } from './DateTimeInput';
import { documents } from './documents';
import { keptFiles } from './kept-files';
import { keyStore } from './key-store';
import { notifications } from './notifications';
import { openPaymentWindow } from './payment-window';
import { PdfView } from './PdfView';
import { pickers } from './pickers';

export { startCrashReports } from './crash-reports';

export const phone: Device = {
  signInPersistence: getReactNativePersistence(keyStore),
  hideSplash: () => BootSplash.hide({ fade: true }),
  applyTheme: choice =>
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
  reportCrash,
  openSystemSettings: () => openSettings(),
  openPaymentWindow,
  pickers,
  keptFiles,
  documents,
  notifications,
  DateTimeInput,
  PdfView,
};
