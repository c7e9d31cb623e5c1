import { uniqBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  sidesFor,
  type ChatRoom,
  type Message,
} from '../../../domain/chat/model';
import { usePhoneState, type QueuedMessage } from '../../redux';
import { markRoomRead, messagesFeed } from '../../services';
import { useMember } from '../auth/useSession';
import { usePaged } from '../data/usePaged';
import { useInSight } from '../push/useInSight';

const FIRST_PAGE = 30;

/** A message in a room: stored, or still on this phone. */
export type ChatLine = Message | QueuedMessage;

/** A room's messages, newest first, led by those still on this phone. It marks what the member sees as read. */
export function useConversation(room: ChatRoom) {
  const memberId = useMember().id;
  const stored = usePaged(limit => messagesFeed(room.id, limit), {
    first: FIRST_PAGE,
  });
  const queued = usePhoneState(
    ({ outbox }) => outbox.messages.filter(({ roomId }) => roomId === room.id),
    shallowEqual,
  );
  const lines = useMemo(
    () =>
      uniqBy(
        [...[...queued].reverse(), ...(stored.data ?? [])],
        ({ id }) => id,
      ),
    [queued, stored.data],
  );

  const inSight = useInSight(room.id);

  const newest = stored.data?.find(
    ({ sideId }) => sideId !== sidesFor(room, memberId).own.id,
  );
  const isNews = newest?.readAt === null || room.unreadBy.includes(memberId);
  const seenUpTo = inSight && !stored.offline && isNews && newest?.sentAt;
  useEffect(() => {
    if (seenUpTo) {
      // The rules refuse a mark behind one from the member's other phone, which loses nothing.
      markRoomRead(memberId, room.id, seenUpTo).catch(() => {});
    }
  }, [memberId, room.id, seenUpTo]);

  return { ...stored, lines };
}
