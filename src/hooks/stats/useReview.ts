import { groupBy, sortBy } from 'es-toolkit';
import type {
  DailyStat,
  TerminalEvent,
} from '../../../domain/attendance/model';
import { doubtfulDaysFeed, heldEventsFeed } from '../../services';
import { useBranch } from '../branch/useScope';
import { together } from '../data/together';
import { usePaged } from '../data/usePaged';

export type ReviewItem =
  { id: string; day: DailyStat } | { id: string; events: TerminalEvent[] };

/** The records that need a teacher's look. One badge's held events are one item, oldest first. */
export function useReview() {
  const branchId = useBranch().id;
  const days = usePaged(limit => doubtfulDaysFeed(branchId, limit));
  const held = usePaged(limit => heldEventsFeed(branchId, limit));
  return {
    ...together([days, held], (): ReviewItem[] => [
      ...Object.entries(
        groupBy(held.data!, event => `${event.held} ${event.badge}`),
      ).map(([id, events]) => ({ id, events: sortBy(events, ['at']) })),
      ...days.data!.map(day => ({ id: day.id, day })),
    ]),
    hasMore: days.hasMore || held.hasMore,
    loadMore: () => [days, held].forEach(list => list.loadMore()),
  };
}
