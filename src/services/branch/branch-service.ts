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

/** A student whose records are wanted. A teacher names their branch, and gets only its part. */
export interface Subject {
  studentId: string;
  branchId?: string;
}

export const about = (subject: Subject) =>
  Object.entries(subject).map(
    ([field, id]) => [field, '==', id] as [keyof Subject, '==', string],
  );

export const membersFeed = (branchId: string) =>
  listFeed('users', {
    where: [
      ['branchIds', 'array-contains', branchId],
      ['active', '==', true],
    ],
  });

export const linksFeed = (subject: Subject) =>
  listFeed('parentLinks', { where: about(subject) });

export const removedMembersFeed = (branchId: string, limit: number) =>
  listFeed('users', {
    where: [
      ['branchIds', 'array-contains', branchId],
      ['active', '==', false],
    ],
    orderBy: [['validSince', 'desc']],
    limit,
  });

export const seatsFeed = (branchId: string) =>
  listFeed('seats', { where: [['branchId', '==', branchId]] });

export const terminalsFeed = (branchId: string) =>
  listFeed('terminals', { where: [['branchId', '==', branchId]] });
