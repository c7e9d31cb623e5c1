import type { ChoreOf } from '../../../domain/common/chore';
import { recountRoomsOf } from '../chat/recount';
import type { Context } from '../common/context';
import { collection, deleteAll, doc, read } from '../common/store';
import { cancelRequestsOf } from '../mentoring/lapses';
import { dropDeviceTokens } from '../push/tokens';
import { deleteAuthAccount } from './accounts';
import { dropResetCodes } from './passwords';

// A student keeps their id when they join again, and a late chore must spare the new account.
const hasRejoined = async (userId: string) =>
  Boolean((await read(doc('users', userId)))?.login);

export async function dropSignIn({ userId }: ChoreOf<'dropSignIn'>) {
  if (!(await hasRejoined(userId))) {
    await Promise.all([
      deleteAuthAccount(userId),
      dropDeviceTokens(userId),
      dropResetCodes(userId),
      deleteAll(collection('resetCodes').where('issuedBy', '==', userId)),
    ]);
  }
}

/** Erases what a member wrote or uploaded. */
export async function eraseContent(
  { userId }: ChoreOf<'eraseContent'>,
  { providers, now }: Context,
) {
  if (await hasRejoined(userId)) {
    return;
  }
  // Cancelled before they are erased, so that their teachers are told.
  await cancelRequestsOf(userId, now, () => true);

  await Promise.all([
    deleteAll(collection('messages').where('senderId', '==', userId)),
    deleteAll(collection('announcements').where('authorId', '==', userId)),
    deleteAll(collection('sessionRequests').where('studentId', '==', userId)),
    deleteAll(collection('readMarks').where('userId', '==', userId)),
    deleteAll(collection('invitations').where('usedBy', '==', userId)),
    doc('announcementMarks', userId).delete(),
    doc('notificationPrefs', userId).delete(),
  ]);

  await recountRoomsOf(userId);
  await providers.media?.removeUploads(userId);
}
