import { initializeApp } from 'firebase-admin/app';
import type { CallInput, CallName } from '../../domain/calls';
import { answerCall } from '../../functions/src/answer-call';
import { epochSeconds, loginDoc } from '../../functions/src/auth/accounts';
import type { GuestContext } from '../../functions/src/common/context';
import { readExisting } from '../../functions/src/common/store';
import { HOST } from '../addresses';
import { EMULATED } from '../stack/environment';
import { standInProviders } from './providers';

// The real server code, run in this process and at a chosen time.

export function connectAdmin() {
  Object.assign(process.env, EMULATED);
  initializeApp();
}

export const contextAt = (now: number): GuestContext => ({
  now,
  address: HOST,
  providers: standInProviders(),
});

export const callAs = <N extends CallName>(
  uid: string | null,
  name: N,
  input: CallInput<N>,
  context: GuestContext,
) =>
  answerCall(
    name,
    input,
    uid ? { uid, auth_time: epochSeconds(context.now) } : undefined,
    context,
  );

/** Redeems a code, and gives the new member's id. */
export async function join(
  input: CallInput<'redeemInvitation'>,
  context: GuestContext,
) {
  await callAs(null, 'redeemInvitation', input, context);
  return (await readExisting(loginDoc(input.login))).userId;
}
