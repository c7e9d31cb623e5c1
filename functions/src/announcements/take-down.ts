import { readOwn } from '../branch/lookups';
import type { Handler } from '../common/context';
import { doc } from '../common/store';

export const takeDownAnnouncement: Handler<'takeDownAnnouncement'> = async (
  { announcementId },
  { caller },
) => {
  const ref = doc('announcements', announcementId);
  await readOwn(caller, ref);
  await ref.delete();
};
