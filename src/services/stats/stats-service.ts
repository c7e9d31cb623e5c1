import { digestOf } from '../../../domain/attendance/branch-stats';
import type { DateRange } from '../../../domain/common/calendar';
import { about, type Subject } from '../branch/branch-service';
import { listFeed, mapFeed, type Filter } from '../firebase/feed-service';

const within = ({ from, to }: DateRange): Filter<'dailyStats'>[] => [
  ['date', '>=', from],
  ['date', '<=', to],
];

export const studentDaysFeed = (subject: Subject, dates: DateRange) =>
  listFeed('dailyStats', { where: [...about(subject), ...within(dates)] });

export const branchDaysFeed = (branchId: string, dates: DateRange) =>
  mapFeed(
    listFeed('dailyStats', {
      where: [['branchId', '==', branchId], ...within(dates)],
    }),
    'digests',
    days => days.map(digestOf),
  );

export const doubtfulDaysFeed = (branchId: string, limit: number) =>
  listFeed('dailyStats', {
    where: [
      ['branchId', '==', branchId],
      ['needsLook', '==', true],
    ],
    orderBy: [['date', 'desc']],
    limit,
  });

export const heldEventsFeed = (branchId: string, limit: number) =>
  listFeed('terminalEvents', {
    where: [
      ['branchId', '==', branchId],
      ['needsLook', '==', true],
    ],
    orderBy: [['receivedAt', 'desc']],
    limit,
  });
