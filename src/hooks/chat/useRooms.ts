import { roomIdOf, type ChatRoom } from '../../../domain/chat/model';
import { call, roomFeed, roomsFeed, unreadCountFeed } from '../../services';
import { useMember } from '../auth/useSession';
import { useAction } from '../common/useAction';
import { useLive, type Live } from '../data/useLive';
import { usePaged } from '../data/usePaged';

export function useRooms() {
  const member = useMember();
  return usePaged(limit => roomsFeed(member, limit));
}

export const useUnreadMessages = () =>
  useLive(unreadCountFeed(useMember().id)).data ?? 0;

/** A room. The list's copy stands in until its own arrives, so that any listed room opens offline. */
export function useRoom(id: string): Live<ChatRoom | null> {
  const listed = useRooms().data?.find(room => room.id === id);
  const room = useLive(roomFeed(id));
  return { ...room, data: room.data ?? listed ?? room.data };
}

/** Opens the room with a member or a desk, and makes it on first use. */
export function useOpenRoom(onOpen: (roomId: string) => void) {
  const { id } = useMember();
  const rooms = useRooms().data;
  return useAction(async (otherId: string) => {
    const roomId = roomIdOf([id, otherId]);
    if (!rooms?.some(room => room.id === roomId)) {
      await call('openRoom', { otherId });
    }
    return roomId;
  }, onOpen);
}
