import {
  hashKey,
  keepPreviousData,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import type { Feed } from '../../services';
import type { Reading } from './listeners';
import { ListenersContext } from './MemberCache';
import { useOffline } from './useOffline';

export interface Live<T> {
  data: T | undefined;
  /** When the data was last known to be true; null while it is live. */
  staleSince: number | null;
  error: unknown;
  offline: boolean;
  retry(): void;
}

export interface LiveOptions {
  /** Stops listening and keeps the data, for a large feed on a screen that is out of sight. */
  paused?: boolean;
  /** False keeps it out of the phone's storage, as for contact details. */
  keep?: boolean;
  /** Shows the last feed's data until a new feed has its own. */
  bridge?: boolean;
}

/** A feed's data: from the phone's storage at once, then live from the server. */
export function useLive<T>(
  feed: Feed<T> | null,
  { keep = true, bridge, paused }: LiveOptions = {},
): Live<T> {
  const listeners = useContext(ListenersContext)!;
  const queryKey = feed?.key ?? [];
  const hash = hashKey(queryKey);
  const hold = useEffectEvent(() => (feed ? listeners.hold(feed) : undefined));
  useEffect(() => (paused ? undefined : hold()), [hash, paused]);

  const { data: reading } = useQuery<Reading<T>>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
    meta: { keep },
    placeholderData: bridge ? keepPreviousData : undefined,
  });
  return {
    data: reading?.value,
    staleSince: reading?.staleSince ?? null,
    error: reading?.error,
    offline: useOffline(),
    retry: () => feed && listeners.restart(feed),
  };
}
