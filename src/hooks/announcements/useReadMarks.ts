import {
  isUnread,
  type Announcement,
} from '../../../domain/announcements/model';
import { announcementMarksFeed } from '../../services';
import { useMember } from '../auth/useSession';
import { useLive } from '../data/useLive';

export const useReadIds = () => {
  const { data } = useLive(announcementMarksFeed(useMember().id));
  return data === null ? [] : data?.readIds;
};

export function useIsUnread() {
  const member = useMember();
  const readIds = useReadIds();
  return (announcement: Announcement) =>
    readIds !== undefined &&
    isUnread(announcement, member, readIds, Date.now());
}
