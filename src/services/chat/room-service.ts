import { sumBy } from 'es-toolkit';
import { serverTimestamp, setDoc } from 'firebase/firestore';
import type { User } from '../../../domain/auth/model';
import { deskOf, readMarkId } from '../../../domain/chat/model';
import { docRef } from '../firebase/document-service';
import { docFeed, listFeed, mapFeed } from '../firebase/feed-service';

export const roomsFeed = ({ id, role, branchId }: User, limit: number) =>
  listFeed('chatRooms', {
    where: [
      [
        'memberIds',
        'array-contains-any',
        role === 'teacher' ? [id, deskOf(branchId)] : [id],
      ],
    ],
    orderBy: [['lastMessageAt', 'desc']],
    limit,
  });

export const unreadCountFeed = (memberId: string) =>
  mapFeed(
    listFeed('chatRooms', {
      where: [['unreadBy', 'array-contains', memberId]],
      limit: 100,
    }),
    'count',
    rooms => sumBy(rooms, room => room.unread[memberId] ?? 0),
  );

export const roomFeed = (id: string) => docFeed('chatRooms', id);

/** Newest first. */
export const messagesFeed = (roomId: string, limit: number) =>
  listFeed('messages', {
    where: [['roomId', '==', roomId]],
    orderBy: [['sentAt', 'desc']],
    limit,
  });

export const markRoomRead = (userId: string, roomId: string, upToAt: number) =>
  setDoc(docRef('readMarks', readMarkId(userId, roomId)), {
    userId,
    roomId,
    upToAt: new Date(upToAt),
    updatedAt: serverTimestamp(),
  });
