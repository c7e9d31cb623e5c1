import { getAuth } from 'firebase-admin/auth';
import { isEmailLogin } from '../../../domain/auth/credentials';
import type { Contact, User } from '../../../domain/auth/model';
import { SECOND } from '../../../domain/common/calendar';
import { codeOf, Refusal } from '../../../domain/common/refusal';
import { idFrom, randomSecret } from '../common/ids';
import { doc } from '../common/store';

type Identity = Pick<User, 'id' | 'role' | 'branchId'>;

export const loginDoc = (login: string) => doc('logins', idFrom(login));

export const epochSeconds = (at: number) => Math.floor(at / SECOND);

export function newUser(
  {
    id,
    role,
    branchId,
    name,
    email,
    phone,
  }: Identity & Contact & { name: string },
  now: number,
): User {
  return {
    id,
    role,
    name,
    email,
    phone,
    branchId,
    branchIds: [branchId],
    formerBranchIds: [],
    studentIds: role === 'student' ? [id] : [],
    manager: false,
    active: true,
    login: null,
    validSince: 0,
    createdAt: now,
  };
}

function ignoreMissing(error: unknown) {
  if (codeOf(error) !== 'auth/user-not-found') {
    throw error;
  }
}

export const setClaims = ({ id, role, branchId }: Identity) =>
  getAuth().setCustomUserClaims(id, { role, branchId }).catch(ignoreMissing);

export const deleteAuthAccount = (uid: string) =>
  getAuth().deleteUser(uid).catch(ignoreMissing);

/** Makes the Auth account and gives its address. */
export async function createAuthAccount(
  identity: Identity,
  login: string,
  password: string,
) {
  // An ID's address cannot be guessed, so its password can be tried only
  // through our own rate-limited function.
  const email = isEmailLogin(login)
    ? login
    : `${randomSecret()}@id.seatglow.invalid`;
  try {
    await getAuth().createUser({ uid: identity.id, email, password });
  } catch (error) {
    if (codeOf(error) === 'auth/email-already-exists') {
      throw new Refusal('loginTaken', { field: 'login' });
    }
    throw codeOf(error) === 'auth/invalid-email'
      ? new Refusal('invalid', { field: 'login' })
      : error;
  }
  await setClaims(identity);
  return email;
}

export const signInToken = async (uid: string) => ({
  token: await getAuth().createCustomToken(uid),
});
