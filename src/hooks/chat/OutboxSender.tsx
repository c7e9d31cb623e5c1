import { pick, retry, uniqBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { SECOND } from '../../../domain/common/calendar';
import { isRefusal, refuseUnless } from '../../../domain/common/refusal';
import type { Attachment, FileFacts } from '../../../domain/media/attachments';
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

/** By message. An upload outlives a blip in the network, and is not started again beside itself. */
const uploads = new Map<string, Promise<Attachment>>();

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
    if (!getState().outbox.messages.some(message => message.id === id)) {
      await media.remove(attachment.key);
    }
    return attachment;
  }

  function uploadOnce(file: FileFacts) {
    const running =
      uploads.get(id) ?? upload(file).finally(() => uploads.delete(id));
    uploads.set(id, running);
    return running;
  }

  const attempt = useEffectEvent(async (signal: AbortSignal) => {
    const message = getState().outbox.messages.find(
      queued => queued.id === id,
    )!;
    const attachment =
      message.attachment ?? (message.file && (await uploadOnce(message.file)));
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
