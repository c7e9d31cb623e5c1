import {
  getAuth,
  inMemoryPersistence,
  onAuthStateChanged,
  setPersistence,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Persistence,
} from 'firebase/auth';
import { getDocFromServer } from 'firebase/firestore';
import { isEmailLogin } from '../../../domain/auth/credentials';
import type { User } from '../../../domain/auth/model';
import { codeOf, Refusal } from '../../../domain/common/refusal';
import { call } from '../firebase/call-service';
import { dataOf, docRef } from '../firebase/document-service';
import { asRefusal } from '../firebase/errors';
import { docFeed } from '../firebase/feed-service';

export type Credentials =
  { token: string } | { login: string; password: string };

async function authenticate(credentials: Credentials) {
  if ('login' in credentials && isEmailLogin(credentials.login)) {
    return signInWithEmailAndPassword(
      getAuth(),
      credentials.login,
      credentials.password,
    );
  }
  const { token } =
    'token' in credentials
      ? credentials
      : await call('signInWithId', credentials);
  return signInWithCustomToken(getAuth(), token);
}

/** Ends the sign-in, and clears it from the key store. */
export const forgetSignIn = () => signOut(getAuth());

/** Signs in and gives the member. With no persistence, the sign-in ends with the app. */
export async function signInMember(
  credentials: Credentials,
  persistence: Persistence | null,
) {
  try {
    await setPersistence(getAuth(), persistence ?? inMemoryPersistence);
    const { user } = await authenticate(credentials);
    return dataOf<User>(await getDocFromServer(docRef('users', user.uid)));
  } catch (error) {
    await forgetSignIn();
    throw codeOf(error) === 'permission-denied'
      ? new Refusal('notMember')
      : asRefusal(error);
  }
}

export const watchSignIn = (onChange: (uid: string | undefined) => void) =>
  onAuthStateChanged(getAuth(), user => onChange(user?.uid));

export const memberFeed = (id: string) => docFeed('users', id);
