import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';
import type {
  Attachment,
  LocalFile,
  PickedFile,
} from '../../domain/media/attachments';
import type { PushMessage } from '../../domain/push/model';
import type { ThemeChoice } from '../themes';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. Empty until one is chosen. */
  value: string;
  onChange(value: string): void;
  /** The picker could not be opened. */
  onError(error: unknown): void;
}

/** Each gives null when the member backs out. */
export interface Pickers {
  /** Upright, and at most 1600 px on its longer side. */
  photo(source: 'camera' | 'library'): Promise<PickedFile | null>;
  /** Refuses a file over `maxMb` before reading it. */
  document(maxMb: number): Promise<PickedFile | null>;
}

/** The app's own copies of files that wait to be sent. They outlast a restart and the picker's copy. */
export interface KeptFiles {
  keep(id: string, uri: string): Promise<void>;
  /** A copy's address, which may change between launches. */
  locate(id: string): Promise<string>;
  list(): Promise<string[]>;
  remove(id: string): Promise<void>;
}

export interface Documents {
  /** Gives the address of a copy on this phone. */
  download(url: string, file: Attachment): Promise<string>;
  /** Shows a downloaded file in the system's viewer. */
  view(file: LocalFile): Promise<void>;
  /** Removes every downloaded copy. */
  forget(): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Asks where to save. Gives false when the member backs out. */
  save(file: { name: string; mime: string; base64: string }): Promise<boolean>;
}

export interface Notifications {
  isAllowed(): Promise<boolean>;
  /** The system shows its question only while it has no answer. */
  ask(): Promise<unknown>;
  show(message: PushMessage): Promise<void>;
  /** Also hears, once, a tap that came before it was called, as one that launched the app does. */
  onTap(handler: (message: PushMessage) => void): () => void;
  /** Removes the shown notifications that lead to a record. */
  dismissAbout(targetId: string): Promise<void>;
  setBadge(count: number): Promise<void>;
  clear(): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  title: string;
  onError(error: unknown): void;
}

/** What the app needs of the device. Each entry hands in its own. */
export interface Device {
  /** Where a sign-in is kept between launches. */
  signInPersistence: Persistence;
  hideSplash(): void;
  /** Makes the system's own parts, such as the keyboard and dialogs, match the app. */
  applyTheme(choice: ThemeChoice): void;
  reportCrash(error: unknown): void;
  openSystemSettings(): Promise<void>;
  /** Resolves once the window is open or has closed. How it ended is for the order to say. */
  openPaymentWindow(url: string): Promise<void>;
  pickers: Pickers;
  keptFiles: KeptFiles;
  documents: Documents;
  notifications: Notifications;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  PdfView: ComponentType<PdfViewProps>;
}
