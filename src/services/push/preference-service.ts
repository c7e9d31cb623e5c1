import { setDoc } from 'firebase/firestore';
import type { PushCategory } from '../../../domain/push/model';
import { rethrowAsRefusal } from '../firebase/errors';
import { docFeed, docRef } from '../firebase/feed-service';

export const notificationPrefsFeed = (memberId: string) =>
  docFeed('notificationPrefs', memberId);

export const saveNotificationPrefs = (
  memberId: string,
  prefs: Record<PushCategory, boolean>,
) =>
  setDoc(docRef('notificationPrefs', memberId), prefs).catch(rethrowAsRefusal);
