import { announcementsFeed, newestAnnouncementsFeed } from '../../services';
import { useMember } from '../auth/useSession';
import { useBranch } from '../branch/useScope';
import { useLive } from '../data/useLive';
import { usePaged } from '../data/usePaged';
import { useIsUnread } from './useReadMarks';

/** The branch in scope, unless the family's child has left it. */
function useOwnBranchId() {
  const { id } = useBranch();
  return useMember().branchIds.includes(id) ? id : null;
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
