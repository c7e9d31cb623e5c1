import { getAuth, signInWithCustomToken } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import type { CallInput } from '../../../domain/calls';
import { call } from '../firebase/call-service';

/** Holds the listeners still while the server ends this sign-in, so that the app does not take their refusal for an expiry. */
async function withoutListeners(work: () => Promise<unknown>) {
  await disableNetwork(getFirestore());
  await work().finally(() => enableNetwork(getFirestore()));
}

/** Signs the member out everywhere but here. */
export const replaceOwnPassword = (passwords: CallInput<'replacePassword'>) =>
  withoutListeners(async () =>
    signInWithCustomToken(
      getAuth(),
      (await call('replacePassword', passwords)).token,
    ),
  );

export const deleteOwnAccount = (input: CallInput<'deleteAccount'>) =>
  withoutListeners(() => call('deleteAccount', input));
