import { compact, without } from 'es-toolkit';
import type { Message } from '../../../domain/chat/model';
import { isPhoto } from '../../../domain/media/attachments';
import type { Providers } from '../common/context';
import { doc, read } from '../common/store';
import type { Trigger } from '../common/trigger';
import { notify } from '../push/notify';
import { recountRoom } from './recount';

async function announce(
  { id, roomId, sideId, senderName, text, attachment }: Message,
  providers: Providers,
) {
  const counted = await recountRoom(roomId);
  if (!counted) {
    return;
  }
  const { room, readersOf, staffBranch } = counted;
  const branch = await staffBranch();
  await notify(
    without(room.memberIds, sideId)
      .flatMap(readersOf)
      .map(reader => reader.id),
    {
      cause: [id],
      category: 'chat',
      target: { screen: 'ChatRoom', id: roomId },
      text: ({ t }) => ({
        title: compact([senderName, branch?.name]).join(' · '),
        body: text ?? (isPhoto(attachment!) ? t('photo') : attachment!.name),
      }),
    },
    providers,
  );
}

/** A room's summary quotes its last message, and must not outlive it. */
async function forget({ roomId, sentAt }: Message) {
  if ((await read(doc('chatRooms', roomId)))?.lastMessageAt === sentAt) {
    await recountRoom(roomId);
  }
}

export const followMessage: Trigger<'messages'> = async (
  { before, after },
  { providers },
) => {
  if (!before) {
    await announce(after!, providers);
  } else if (!after) {
    await forget(before);
  }
};

export const followReadMark: Trigger<'readMarks'> = async ({ after }) =>
  after && recountRoom(after.roomId);
