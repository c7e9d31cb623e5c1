import { setDoc } from 'firebase/firestore';
import type { PushCategory } from '../../../domain/push/model';
import { docRef } from '../firebase/document-service';
import { rethrowAsRefusal } from '../firebase/errors';
import { docFeed } from '../firebase/feed-service';

export const notificationPrefsFeed = (memberId: string) =>
  docFeed('notificationPrefs', memberId);

export const saveNotificationPrefs = (
  memberId: string,
  prefs: Record<PushCategory, boolean>,
) =>
  setDoc(docRef('notificationPrefs', memberId), prefs).catch(rethrowAsRefusal);
