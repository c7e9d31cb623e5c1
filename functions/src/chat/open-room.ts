import { roomIdOf } from '../../../domain/chat/model';
import { refuseUnless } from '../../../domain/common/refusal';
import type { Handler } from '../common/context';
import { doc, read, transact } from '../common/store';
import { readSides } from './sides';

export const openRoom: Handler<'openRoom'> = async (
  { otherId },
  { caller },
) => {
  const memberIds = [caller.id, otherId].sort();
  const { open, sides } = await readSides(memberIds);
  // All that keeps a parent from their own child is that the child has no sign-in.
  const isOwnChild =
    caller.role === 'parent' && caller.studentIds.includes(otherId);
  refuseUnless(open, isOwnChild ? 'childNotJoined' : 'cannotChat');
  const ref = doc('chatRooms', roomIdOf(memberIds));
  await transact(async tx => {
    if (!(await read(ref, tx))) {
      tx.create(ref, {
        id: ref.id,
        memberIds,
        sides,
        open,
        lastMessageAt: null,
        lastMessage: null,
        unread: {},
        unreadBy: [],
        recounts: 0,
      });
    }
  });
  return { roomId: ref.id };
};
