import { ONGOING } from '../../../domain/mentoring/model';
import { listFeed } from '../firebase/feed-service';

/** A student's requests, or a whole branch's. */
export type RequestOwner = ['studentId' | 'branchId', '==', string];

export const ongoingRequestsFeed = (owner: RequestOwner) =>
  listFeed('sessionRequests', { where: [owner, ['status', 'in', ONGOING]] });

export const pastRequestsFeed = (owner: RequestOwner, limit: number) =>
  listFeed('sessionRequests', {
    where: [owner, ['dueAt', '==', null]],
    orderBy: [['changedAt', 'desc']],
    limit,
  });
