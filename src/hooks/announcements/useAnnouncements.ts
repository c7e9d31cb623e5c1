import { useEffect, useEffectEvent } from 'react';
import {
  isUnread,
  type Announcement,
} from '../../../domain/announcements/model';
import { useDevice } from '../../device';
import {
  announcementFeed,
  announcementMarksFeed,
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
import { PAGE_SIZE, usePaged } from '../data/usePaged';

const useReadIds = () => {
  const { data } = useLive(announcementMarksFeed(useMember().id));
  return data === null ? [] : data?.readIds;
};

/** The branch in scope, unless the family's child has left it. */
function useOwnBranchId() {
  const { id } = useBranch();
  return useMember().branchIds.includes(id) ? id : null;
}

export function useIsUnread() {
  const member = useMember();
  const readIds = useReadIds();
  return (announcement: Announcement) =>
    readIds !== undefined &&
    isUnread(announcement, member, readIds, Date.now());
}

export function useAnnouncements() {
  const branchId = useOwnBranchId();
  const announcements = usePaged(limit =>
    branchId ? announcementsFeed(branchId, limit) : null,
  );
  return branchId ? announcements : { ...announcements, data: [] };
}

export function useAnnouncementNews() {
  const branchId = useOwnBranchId();
  const { data = [] } = useLive(newestAnnouncementsFeed(useMember().branchIds));
  const unread = data.filter(useIsUnread());
  const unreadAt = (id: string | null) =>
    unread.filter(one => one.branchId === id).length;
  return {
    latest: data.find(one => one.branchId === branchId),
    unread: unreadAt(branchId),
    unreadAt,
    allUnread: unread.length,
  };
}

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
