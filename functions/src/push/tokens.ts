import { sortBy } from 'es-toolkit';
import { collection, deleteAll, doc, list } from '../common/store';
import type { Trigger } from '../common/trigger';

/** A token belongs to the member who registered it last. */
export const claimToken: Trigger<'deviceTokens'> = async ({ after }) => {
  if (after) {
    const copies = await list(
      collection('deviceTokens').where('token', '==', after.token),
    );
    await Promise.all(
      sortBy(copies, ['updatedAt'])
        .slice(0, -1)
        .map(({ id }) => doc('deviceTokens', id).delete()),
    );
  }
};

export const dropDeviceTokens = (userId: string) =>
  deleteAll(collection('deviceTokens').where('userId', '==', userId));
