import type { z } from 'zod';
import { isJoined, type User } from '../../domain/auth/model';
import { calls, type CallName, type CallOutput } from '../../domain/calls';
import type { Audience } from '../../domain/common/call';
import { refuseUnless } from '../../domain/common/refusal';
import type { GuestContext } from './common/context';
import { doc, read } from './common/store';
import { checked } from './common/validation';
import { handlers } from './handlers';

/** The part of a verified ID token that decides who is calling. */
export interface SignIn {
  uid: string;
  auth_time: number;
}

const ADMITS: Record<Exclude<Audience, 'anyone'>, (user: User) => boolean> = {
  member: () => true,
  student: user => user.role === 'student',
  parent: user => user.role === 'parent',
  family: user => user.role !== 'teacher',
  teacher: user => user.role === 'teacher',
  manager: user => user.role === 'teacher' && user.manager,
};

// A token lives for an hour, so what the caller may do is read on every call.
async function admit(who: Audience, signIn: SignIn | undefined) {
  if (who === 'anyone') {
    return undefined;
  }
  refuseUnless(signIn, 'signedOut');
  const user = await read(doc('users', signIn.uid));
  refuseUnless(
    user && isJoined(user) && signIn.auth_time >= user.validSince,
    'signedOut',
  );
  refuseUnless(ADMITS[who](user), 'forbidden');
  return user;
}

/** Every callable runs through here: sign-in, permission, validation, handler. */
export async function answerCall<N extends CallName>(
  name: N,
  data: unknown,
  signIn: SignIn | undefined,
  context: GuestContext,
): Promise<CallOutput<N>> {
  const caller = await admit(calls[name].who, signIn);
  const input = checked(calls[name].input as z.ZodType, data);
  return handlers[name](input as never, { ...context, caller } as never);
}
