import { sortBy } from 'es-toolkit';
import { collection, doc, list } from '../common/store';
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
