import { browserLocalPersistence } from 'firebase/auth';
import type { Device } from '../../../src/device';
import { DateTimeInput } from './DateTimeInput';

/** The browser's version of each thing that a phone does. */
export const browser: Device = {
  signInPersistence: browserLocalPersistence,
  hideSplash() {},
  reportCrash: console.error,
  DateTimeInput,
};
