import { useEffect, useEffectEvent } from 'react';
import type { Announcement } from '../../../domain/announcements/model';
import { useDevice } from '../../device';
import {
  announcementFeed,
  announcementsFeed,
  call,
  deleteAnnouncement,
  markAnnouncementRead,
  newestAnnouncementsFeed,
} from '../../services';
import { useMember } from '../auth/useSession';
import { useBranch } from '../branch/useScope';
import { useAction } from '../common/useAction';
import { useLive, type Live } from '../data/useLive';
import { PAGE_SIZE } from '../data/usePaged';
import { useIsUnread, useReadIds } from './useReadMarks';

/** One announcement, which counts as read from now. A listed copy stands in, so that it opens offline. */
export function useAnnouncement(id: string): Live<Announcement | null> {
  const memberId = useMember().id;
  const branchId = useBranch().id;
  const { reportCrash } = useDevice();
  const lists = [
    useLive(announcementsFeed(branchId, PAGE_SIZE), { paused: true }),
    useLive(newestAnnouncementsFeed(useMember().branchIds), { paused: true }),
  ];
  const own = useLive(announcementFeed(id));
  const list =
    own.data === undefined &&
    !own.error &&
    lists.find(({ data }) => data?.some(listed => listed.id === id));
  const shown = list
    ? { ...list, data: list.data!.find(listed => listed.id === id) }
    : own;

  const readIds = useReadIds();
  const isNews = useIsUnread();
  const unread = Boolean(shown.data && isNews(shown.data)) && !own.offline;
  const mark = useEffectEvent(() =>
    markAnnouncementRead(memberId, readIds!, id).catch(reportCrash),
  );
  useEffect(() => {
    if (unread) {
      mark();
    }
  }, [unread, id]);
  return shown;
}

/** The author deletes it; a manager has the server take it down. */
export function useRemoveAnnouncement(
  { id, authorId }: Announcement,
  onDone: () => void,
) {
  const own = useMember().id === authorId;
  return useAction(
    () =>
      own
        ? deleteAnnouncement(id)
        : call('takeDownAnnouncement', { announcementId: id }),
    onDone,
  );
}
