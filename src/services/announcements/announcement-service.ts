import { arrayUnion, serverTimestamp, setDoc } from 'firebase/firestore';
import {
  MAX_READ_IDS,
  type Announcement,
} from '../../../domain/announcements/model';
import type { User } from '../../../domain/auth/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { docRef } from '../firebase/document-service';
import { docFeed, joinedFeeds, listFeed } from '../firebase/feed-service';
import { writeNow } from '../firebase/write-service';

export const announcementsFeed = (branchId: string, limit: number) =>
  listFeed('announcements', {
    where: [['branchId', '==', branchId]],
    orderBy: [
      ['pinned', 'desc'],
      ['publishedAt', 'desc'],
    ],
    limit,
  });

/** Each branch's ten newest, among which the badges count. */
export const newestAnnouncementsFeed = (branchIds: string[]) =>
  joinedFeeds(
    branchIds.map(branchId =>
      listFeed('announcements', {
        where: [['branchId', '==', branchId]],
        orderBy: [['publishedAt', 'desc']],
        limit: 10,
      }),
    ),
  );

export const announcementFeed = (id: string) => docFeed('announcements', id);

export const announcementMarksFeed = (memberId: string) =>
  docFeed('announcementMarks', memberId);

type Content = Pick<Announcement, 'title' | 'body' | 'pinned' | 'attachments'>;

/** Publishing again under the same id, as after a lost answer, is an edit. */
export const saveAnnouncement = (
  id: string,
  content: Content,
  author: User,
  mustExist: boolean,
) =>
  writeNow(async tx => {
    const ref = docRef('announcements', id);
    if ((await tx.get(ref)).exists()) {
      tx.update(ref, { ...content, editedAt: serverTimestamp() });
    } else {
      refuseUnless(!mustExist, 'notFound');
      tx.set(ref, {
        ...content,
        branchId: author.branchId,
        authorId: author.id,
        authorName: author.name,
        publishedAt: serverTimestamp(),
        editedAt: null,
      });
    }
  });

export const deleteAnnouncement = (id: string) =>
  writeNow(tx => tx.delete(docRef('announcements', id)));

export const markAnnouncementRead = (
  memberId: string,
  readIds: string[],
  id: string,
) =>
  setDoc(
    docRef('announcementMarks', memberId),
    {
      readIds:
        readIds.length < MAX_READ_IDS
          ? arrayUnion(id)
          : [...readIds.slice(1), id],
    },
    { merge: true },
  );
