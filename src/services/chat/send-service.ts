import { getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';
import type { Message } from '../../../domain/chat/model';
import { codeOf, refuseUnless } from '../../../domain/common/refusal';
import { docRef } from '../firebase/document-service';

/** Stores a message once, however often it is called. Refuses with `cannotChat` one that never will be. */
export async function sendMessage({
  id,
  ...message
}: Omit<Message, 'sentAt' | 'readAt'>) {
  const ref = docRef('messages', id);
  try {
    await setDoc(ref, { ...message, sentAt: serverTimestamp(), readAt: null });
  } catch (error) {
    if (codeOf(error) !== 'permission-denied') {
      throw error;
    }
    // The rules deny a second copy too. If it is the sign-in that has ended, this read fails as well, and the message waits.
    const [stored, sender] = await Promise.all([
      getDocFromServer(ref),
      getDocFromServer(docRef('users', message.senderId)),
    ]);
    // A copy that is still on its way, or a name that has just changed, is worth another try.
    refuseUnless(
      !stored.metadata.hasPendingWrites &&
        sender.get('name') === message.senderName,
      'offline',
    );
    refuseUnless(stored.exists(), 'cannotChat');
  }
}
