import { usePhoneState } from '../../redux';

/** What this phone still holds for a room. */
export function useUnsent(roomId: string) {
  return {
    draft: usePhoneState(({ outbox }) => outbox.drafts[roomId] ?? ''),
    queued: usePhoneState(({ outbox }) =>
      outbox.messages.findLast(message => message.roomId === roomId),
    ),
  };
}
