import { compact, pick, retry } from 'es-toolkit';
import { GrpcStatus, type Query } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/model';
import {
  readMarkId,
  type Message,
  type ReadMark,
} from '../../../domain/chat/model';
import { toStored } from '../../../domain/common/instants';
import { codeOf } from '../../../domain/common/refusal';
import {
  collection,
  doc,
  list,
  patch,
  readAll,
  transact,
} from '../common/store';
import { readSides } from './sides';

/** Badges stop at "99+". */
const MAX_COUNTED = 100;

const messagesIn = (roomId: string) =>
  collection('messages').where('roomId', '==', roomId);

/** Marks hold whole milliseconds, and a stored time may be finer. */
const justAfter = (at: number) => new Date(at + 1);

async function markRead(incoming: Query<Message>, marks: ReadMark[]) {
  const upTo = Math.max(0, ...marks.map(mark => mark.upToAt));
  const seen = await list(
    incoming
      .where('readAt', '==', null)
      .where('sentAt', '<', justAfter(upTo))
      .limit(400),
  );
  if (seen.length > 0) {
    await transact(async tx =>
      seen.forEach(({ id, sentAt }) =>
        patch(tx, doc('messages', id), {
          readAt: Math.min(
            ...marks
              .filter(mark => mark.upToAt >= sentAt)
              .map(mark => mark.updatedAt),
          ),
        }),
      ),
    );
    await markRead(incoming, marks);
  }
}

/** Applies one side's read marks to the other side's messages, and gives each reader's unread count. */
async function countUnread(
  roomId: string,
  fromSideId: string,
  readers: User[],
) {
  const incoming = messagesIn(roomId).where('sideId', '==', fromSideId);
  const marks = await readAll(
    readers.map(({ id }) => doc('readMarks', readMarkId(id, roomId))),
  );
  await markRead(incoming, compact(marks));
  return Promise.all(
    readers.map(async ({ id, createdAt }, index) => {
      const counted = await incoming
        .where('sentAt', '>=', justAfter(marks[index]?.upToAt ?? createdAt))
        .limit(MAX_COUNTED)
        .count()
        .get();
      return [id, counted.data().count] as const;
    }),
  );
}

/**
 * Works a room's summary out afresh, so that it is right however often and in
 * whatever order this runs. It locks nothing, and starts again if another got there first.
 */
export const recountRoom = (roomId: string) =>
  retry(
    async () => {
      const snapshot = await doc('chatRooms', roomId).get();
      const room = snapshot.data();
      if (!room) {
        return undefined;
      }
      const [one, other] = room.memberIds as [string, string];
      const { open, sides, readersOf, staffBranch } = await readSides(
        room.memberIds,
      );
      const [[last], ...counts] = await Promise.all([
        list(messagesIn(roomId).orderBy('sentAt', 'desc').limit(1)),
        countUnread(roomId, one, readersOf(other)),
        countUnread(roomId, other, readersOf(one)),
      ]);
      const unread = Object.fromEntries(
        counts.flat().filter(([, count]) => count > 0),
      );
      const current = {
        ...room,
        recounts: room.recounts + 1,
        open,
        sides,
        unread,
        unreadBy: Object.keys(unread),
        lastMessageAt: last?.sentAt ?? null,
        lastMessage: last ? pick(last, ['text', 'attachment']) : null,
      };
      await snapshot.ref.update(toStored(current), {
        lastUpdateTime: snapshot.updateTime,
      });
      return { room: current, readersOf, staffBranch };
    },
    {
      retries: 30,
      delay: tries => Math.random() * 20 * tries,
      shouldRetry: error => codeOf(error) === GrpcStatus.FAILED_PRECONDITION,
    },
  );

export async function recountRoomsOf(sideId: string) {
  for (const { id } of await list(
    collection('chatRooms').where('memberIds', 'array-contains', sideId),
  )) {
    await recountRoom(id);
  }
}
