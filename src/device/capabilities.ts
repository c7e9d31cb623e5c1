import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. Empty until one is chosen. */
  value: string;
  onChange(value: string): void;
}

/** What the app needs of the device. Each entry hands in its own. */
export interface Device {
  /** Where a sign-in is kept between launches. */
  signInPersistence: Persistence;
  hideSplash(): void;
  reportCrash(error: unknown): void;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
