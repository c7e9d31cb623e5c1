import { getDocFromServer, serverTimestamp } from 'firebase/firestore';
import type { Message } from '../../../domain/chat/model';
import { isRefusal, Refusal } from '../../../domain/common/refusal';
import { docRef } from '../firebase/document-service';
import { writeNow } from '../firebase/write-service';

/** Stores a message once, however often it is called. Refuses with `cannotChat` one that never will be. */
export async function sendMessage({
  id,
  ...message
}: Omit<Message, 'sentAt' | 'readAt'>) {
  const ref = docRef('messages', id);
  // The rules deny a second copy too, so a denial does not yet say how it went.
  await writeNow(tx =>
    tx.set(ref, { ...message, sentAt: serverTimestamp(), readAt: null }),
  ).catch(error => isRefusal(error, 'forbidden') || Promise.reject(error));
  // This read also brings it into the open room. If the sign-in has ended, it fails, and the message waits.
  if (!(await getDocFromServer(ref)).exists()) {
    // The rules also deny when one of their look-ups fails, or the sender has just been renamed.
    const room = await getDocFromServer(docRef('chatRooms', message.roomId));
    throw new Refusal(room.get('open') ? 'offline' : 'cannotChat');
  }
}
