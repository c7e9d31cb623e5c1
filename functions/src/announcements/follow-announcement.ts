import { difference } from 'es-toolkit';
import type { Announcement } from '../../../domain/announcements/model';
import { isJoined } from '../../../domain/auth/model';
import { branchOf } from '../branch/lookups';
import type { Providers } from '../common/context';
import { collection, list } from '../common/store';
import type { Trigger } from '../common/trigger';
import { notify } from '../push/notify';

async function announce(announcement: Announcement, providers: Providers) {
  const { id, branchId, authorId, title } = announcement;
  const [branch, members] = await Promise.all([
    branchOf(announcement),
    list(
      collection('users')
        .where('branchIds', 'array-contains', branchId)
        .where('active', '==', true),
    ),
  ]);
  await notify(
    members
      .filter(member => isJoined(member) && member.id !== authorId)
      .map(member => member.id),
    {
      cause: [id],
      category: 'announcements',
      target: { screen: 'Announcement', id },
      text: () => ({ title: branch.name, body: title }),
    },
    providers,
  );
}

const keysOf = (announcement?: Announcement) =>
  announcement?.attachments.map(({ key }) => key) ?? [];

/** Publishing pushes. An edit or a deletion removes the files that it let go of. */
export const followAnnouncement: Trigger<'announcements'> = async (
  { before, after },
  { providers },
) => {
  const dropped = difference(keysOf(before), keysOf(after));
  if (!before) {
    await announce(after!, providers);
  } else if (dropped.length > 0) {
    await providers.media?.removeUploads(before.authorId, dropped);
  }
};
