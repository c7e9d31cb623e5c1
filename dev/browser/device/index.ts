import { browserLocalPersistence } from 'firebase/auth';
import type { Device } from '../../../src/device';
import { DateTimeInput } from './DateTimeInput';
import { documents } from './documents';
import { keptFiles } from './kept-files';
import { allowNotifications, notifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';

/** The browser's version of each thing that a phone does. */
export const browser: Device = {
  signInPersistence: browserLocalPersistence,
  hideSplash() {},
  applyTheme(choice) {
    document.body.style.colorScheme =
      choice === 'system' ? 'light dark' : choice;
  },
  reportCrash: console.error,
  openSystemSettings: allowNotifications,
  async openPaymentWindow(url) {
    window.open(url, '_blank', 'width=420,height=640');
  },
  pickers,
  keptFiles,
  documents,
  notifications,
  DateTimeInput,
  PdfView,
};
