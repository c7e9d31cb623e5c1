import type { Language } from '../common/fields';

export const PUSH_CATEGORIES = [
  'attendance',
  'announcements',
  'chat',
  'payments',
  'mentoring',
] as const;
export type PushCategory = (typeof PUSH_CATEGORIES)[number];

/** Stored under the member's id. With no document, every category is on. */
export type NotificationPref = { id: string } & Record<PushCategory, boolean>;

export interface DeviceToken {
  id: string;
  userId: string;
  /** A random name that the app gives its installation. */
  token: string;
  platform: string;
  language: Language;
  updatedAt: number;
}

/** A member's device tokens gathered under their id, so that a push to thousands needs no queries. */
export interface PushRoute {
  id: string;
  devices: Pick<DeviceToken, 'token' | 'language'>[];
}

export const deviceTokenId = (userId: string, token: string) =>
  `${userId}_${token}`;

/** Where a tap on a notification leads. `id` names the record, or for Home and Mentoring the student. */
export interface PushTarget {
  screen: 'Home' | 'Announcement' | 'ChatRoom' | 'MealOrder' | 'Mentoring';
  id: string;
}

export interface PushPayload {
  /** Made from its cause, so that a push sent twice shows once. */
  id: string;
  /** The installation that it is for, whose language it is in. */
  token: string;
  title: string;
  body: string;
  target: PushTarget;
}

export interface PushMessage extends PushPayload {
  userId: string;
  category: PushCategory;
}
