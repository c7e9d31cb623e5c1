import { compact } from 'es-toolkit';
import { isPhoto } from '../../../domain/media/attachments';
import { branchOf } from '../branch/lookups';
import { collection, doc, list, read } from '../common/store';
import type { Trigger } from '../common/trigger';
import { notify } from '../push/notify';
import { recountRoom } from './recount';

export const followMessage: Trigger<'messages'> = async (
  { before, after: message },
  { providers },
) => {
  // A room's summary quotes its last message, and must not outlive it.
  if (
    before &&
    !message &&
    (await read(doc('chatRooms', before.roomId)))?.lastMessageAt ===
      before.sentAt
  ) {
    await recountRoom(before.roomId);
  }
  const counted = !before && message && (await recountRoom(message.roomId));
  if (!counted) {
    return;
  }
  const { room, readersOf } = counted;
  const readers = room.memberIds
    .filter(id => id !== message.sideId)
    .flatMap(readersOf);
  const teacher = room.memberIds
    .flatMap(readersOf)
    .find(({ role }) => role === 'teacher');
  const branch = teacher && (await branchOf(teacher));
  const { senderName, text, attachment } = message;
  await notify(
    readers.map(({ id }) => id),
    {
      cause: [message.id],
      category: 'chat',
      target: { screen: 'ChatRoom', id: room.id },
      text: ({ t }) => ({
        title: compact([senderName, branch?.name]).join(' · '),
        body: text ?? (isPhoto(attachment!) ? t('photo') : attachment!.name),
      }),
    },
    providers,
  );
};

export const followReadMark: Trigger<'readMarks'> = async ({ after }) =>
  after && recountRoom(after.roomId);

export async function recountRoomsOf(sideId: string) {
  for (const { id } of await list(
    collection('chatRooms').where('memberIds', 'array-contains', sideId),
  )) {
    await recountRoom(id);
  }
}
