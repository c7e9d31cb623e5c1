import type { Announcement } from '../../domain/announcements/model';
import type { Message } from '../../domain/chat/model';
import { doc, newId, readExisting } from '../../functions/src/common/store';

// What members' phones write for themselves, written here at a chosen time.

export async function writeMessage(
  content: Pick<Message, 'roomId' | 'senderId' | 'text'> & Partial<Message>,
  sentAt: number,
) {
  const { name } = await readExisting(doc('users', content.senderId));
  const message = {
    id: newId(),
    sideId: content.senderId,
    senderName: name,
    attachment: null,
    sentAt,
    readAt: null,
    ...content,
  };
  await doc('messages', message.id).set(message);
  return message;
}

export async function writeAnnouncement(
  content: Pick<Announcement, 'authorId' | 'title' | 'body'> &
    Partial<Announcement>,
  publishedAt: number,
) {
  const { name, branchId } = await readExisting(doc('users', content.authorId));
  const ref = doc('announcements', newId());
  // With no `id` field, which the rules would refuse when its author edits it.
  await ref.set({
    branchId,
    authorName: name,
    pinned: false,
    attachments: [],
    publishedAt,
    editedAt: null,
    ...content,
  } as Announcement);
  return ref.id;
}
