import { getAuth } from 'firebase-admin/auth';
import { collection, deleteAll, doc } from '../common/store';
import { dropDeviceTokens } from '../push/tokens';
import { epochSeconds, signInToken } from './accounts';

export const dropResetCodes = (userId: string) =>
  deleteAll(collection('resetCodes').where('userId', '==', userId));

/** Ends every sign-in of the member's, sets the password, and gives a token for a new sign-in. */
export async function setPassword(
  userId: string,
  password: string,
  now: number,
) {
  await doc('users', userId).update({ validSince: epochSeconds(now) });
  await getAuth().updateUser(userId, { password });
  await Promise.all([dropDeviceTokens(userId), dropResetCodes(userId)]);
  return signInToken(userId);
}
