import { pick, retry, uniqBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { SECOND } from '../../../domain/common/calendar';
import { isRefusal, refuseUnless } from '../../../domain/common/refusal';
import type { FileFacts } from '../../../domain/media/attachments';
import { useDevice } from '../../device';
import {
  messageDequeued,
  queuedMessageChanged,
  uploadEnded,
  uploadProgressed,
  usePhoneState,
  usePhoneStore,
} from '../../redux';
import { sendMessage } from '../../services';
import { useMember } from '../auth/useSession';
import { useVendors } from '../common/useVendors';
import { useOffline } from '../data/useOffline';

const isFinal = (error: unknown) =>
  isRefusal(error, 'cannotChat', 'fileTooLarge', 'fileType', 'mediaNotSetUp');

/** Keeps trying one message for as long as it is mounted. */
function Delivery({ id }: { id: string }) {
  const { dispatch, getState } = usePhoneStore();
  const { keptFiles } = useDevice();
  const { media } = useVendors();
  const member = useMember();

  async function upload(file: FileFacts) {
    refuseUnless(media, 'mediaNotSetUp');
    const attachment = await media
      .put({ ...file, uri: await keptFiles.locate(id) }, share =>
        dispatch(uploadProgressed({ id, percent: Math.round(100 * share) })),
      )
      .finally(() => dispatch(uploadEnded(id)));
    dispatch(queuedMessageChanged({ id, attachment }));
    return attachment;
  }

  const attempt = useEffectEvent(async (signal: AbortSignal) => {
    const message = getState().outbox.messages.find(
      queued => queued.id === id,
    )!;
    const attachment =
      message.attachment ?? (message.file && (await upload(message.file)));
    if (!signal.aborted) {
      await sendMessage({
        ...pick(message, ['id', 'roomId', 'sideId', 'text']),
        attachment,
        senderId: member.id,
        senderName: member.name,
      });
      dispatch(messageDequeued(id));
    }
  });

  useEffect(() => {
    const stop = new AbortController();
    retry(() => attempt(stop.signal), {
      signal: stop.signal,
      delay: tries => Math.min(2 ** tries, 30) * SECOND,
      shouldRetry: error => !isFinal(error),
    }).catch(
      error =>
        isFinal(error) &&
        dispatch(queuedMessageChanged({ id, failed: error.reason })),
    );
    return () => stop.abort();
  }, [id, dispatch]);

  return null;
}

/** Sends each room's oldest waiting message, so that a room keeps its order and holds up no other. */
export function OutboxSender() {
  const messages = usePhoneState(({ outbox }) => outbox.messages);
  const next = uniqBy(
    messages.filter(({ failed }) => !failed),
    ({ roomId }) => roomId,
  );
  return !useOffline() && next.map(({ id }) => <Delivery key={id} id={id} />);
}
