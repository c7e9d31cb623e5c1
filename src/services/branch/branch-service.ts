import { allFeeds, docFeed, listFeed } from '../firebase/feed-service';

export const branchesFeed = (ids: string[]) =>
  allFeeds(ids.map(id => docFeed('branches', id)));

export const studentsFeed = (ids: string[]) =>
  allFeeds(ids.map(id => docFeed('students', id)));

export const rosterFeed = (branchId: string) =>
  listFeed('students', {
    where: [
      ['branchId', '==', branchId],
      ['active', '==', true],
    ],
    orderBy: [['name', 'asc']],
  });
