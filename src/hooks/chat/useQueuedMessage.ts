import { useQuery } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../device';
import {
  messageDequeued,
  usePhoneState,
  type QueuedMessage,
} from '../../redux';
import { useVendors } from '../common/useVendors';

export function useQueuedMessage({ id, file, attachment }: QueuedMessage) {
  const { media } = useVendors();
  const dispatch = useDispatch();
  const { keptFiles, reportCrash } = useDevice();
  const { data: uri } = useQuery({
    queryKey: ['kept', id],
    queryFn: () => keptFiles.locate(id),
    enabled: file !== null,
    staleTime: Infinity,
  });
  return {
    file: file && { ...file, uri: uri ?? '' },
    percent: usePhoneState(({ uploads }) => uploads[id]),
    remove() {
      dispatch(messageDequeued(id));
      if (attachment) {
        media?.remove(attachment.key).catch(reportCrash);
      }
    },
  };
}

export type { QueuedMessage };
