import { useState } from 'react';
import type { Feed } from '../../services';
import { useLive } from './useLive';

export const PAGE_SIZE = 20;

/** A live list that starts at one page. It doubles as it grows, so that the reads stay in step with the rows seen. */
export function usePaged<T>(
  feedOf: (limit: number) => Feed<T[]> | null,
  { first = PAGE_SIZE, keep = true } = {},
) {
  const [limit, setLimit] = useState(first);
  const grown = limit > first;
  // The first page is the one that is saved, so it stays live.
  useLive(feedOf(first), { keep });
  const live = useLive(feedOf(limit), { bridge: grown, keep: keep && !grown });
  const hasMore = (live.data?.length ?? 0) >= limit;
  return {
    ...live,
    hasMore,
    loadMore() {
      if (hasMore && !live.offline) {
        setLimit(2 * limit);
      }
    },
  };
}
