import { isEqual, pick, sortBy } from 'es-toolkit';
import {
  collection,
  deleteAll,
  doc,
  list,
  read,
  transact,
} from '../common/store';
import type { Trigger } from '../common/trigger';

const tokensOf = (userId: string) =>
  collection('deviceTokens').where('userId', '==', userId);

export const dropDeviceTokens = (userId: string) => deleteAll(tokensOf(userId));

/** A token belongs to the member who registered it last. */
async function removeOlderCopies(token: string) {
  const copies = await list(
    collection('deviceTokens').where('token', '==', token),
  );
  await Promise.all(
    sortBy(copies, ['updatedAt'])
      .slice(0, -1)
      .map(({ id }) => doc('deviceTokens', id).delete()),
  );
}

const gatherRoute = (userId: string) =>
  transact(async tx => {
    const ref = doc('pushRoutes', userId);
    const before = (await read(ref, tx))?.devices ?? [];
    const devices = (await list(tokensOf(userId))).map(device =>
      pick(device, ['token', 'language']),
    );
    if (devices.length === 0) {
      tx.delete(ref);
    } else if (!isEqual(devices, before)) {
      tx.set(ref, { id: userId, devices });
    }
  });

export const followToken: Trigger<'deviceTokens'> = ({ before, after }) =>
  Promise.all([
    after && removeOlderCopies(after.token),
    gatherRoute((after ?? before)!.userId),
  ]);
