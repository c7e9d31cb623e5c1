import { useDispatch } from 'react-redux';
import {
  MAX_MESSAGE_LENGTH,
  sidesFor,
  type ChatRoom,
} from '../../../domain/chat/model';
import type { LocalFile } from '../../../domain/media/attachments';
import { useDevice } from '../../device';
import { draftChanged, messageQueued, type QueuedMessage } from '../../redux';
import { newId } from '../../services';
import { useMember } from '../auth/useSession';
import { useUnsent } from './useUnsent';

export function useComposer(room: ChatRoom) {
  const dispatch = useDispatch();
  const { keptFiles } = useDevice();
  const ownerId = useMember().id;
  const { draft } = useUnsent(room.id);
  const text = draft.normalize().trim();
  const setDraft = (typed: string) =>
    dispatch(draftChanged({ roomId: room.id, text: typed }));
  const queue = (content: Pick<QueuedMessage, 'id' | 'text' | 'file'>) =>
    dispatch(
      messageQueued({
        ownerId,
        message: {
          ...content,
          roomId: room.id,
          sideId: sidesFor(room, ownerId).own.id,
          attachment: null,
          queuedAt: Date.now(),
          failed: null,
        },
      }),
    );
  return {
    draft,
    setDraft,
    isEmpty: text === '',
    isTooLong: text.length > MAX_MESSAGE_LENGTH,
    sendDraft() {
      queue({ id: newId(), text, file: null });
      setDraft('');
    },
    async sendFile({ uri, ...file }: LocalFile) {
      const id = newId();
      await keptFiles.keep(id, uri);
      queue({ id, text: null, file });
    },
  };
}
