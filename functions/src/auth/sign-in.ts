import { Refusal, refuseUnless } from '../../../domain/common/refusal';
import type { GuestContext, Handler, Providers } from '../common/context';
import { read } from '../common/store';
import { loginDoc, signInToken } from './accounts';
import { limitGuesses } from './attempts';

const WRONG =
  /^(INVALID_PASSWORD|INVALID_LOGIN_CREDENTIALS|EMAIL_NOT_FOUND|USER_DISABLED)/;

async function authAccepts(
  email: string,
  password: string,
  { origin, apiKey }: Providers['identity'],
) {
  const response = await fetch(
    `${origin}/v1/accounts:signInWithPassword?key=${apiKey()}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  const { error } = (await response.json()) as { error?: { message: string } };
  if (response.ok || WRONG.test(error?.message ?? '')) {
    return response.ok;
  }
  throw error?.message.startsWith('TOO_MANY_ATTEMPTS')
    ? new Refusal('tooManyTries')
    : Object.assign(new Error('Auth could not check a password'), {
        code: response.status,
      });
}

// Counted by ID, never by address alone: a whole branch shares one address.
export const passwordLimits = (login: string, address: string) => [
  { key: ['password', login, address], tries: 8 },
  { key: ['password', login], tries: 40 },
];

/** Gives the uid of the login's owner, if the password is theirs. */
export function checkPassword(
  login: string,
  password: string,
  { address, now, providers }: GuestContext,
) {
  return limitGuesses(
    passwordLimits(login, address),
    'wrongPassword',
    now,
    async () => {
      const known = await read(loginDoc(login));
      // An unknown ID is checked too, so that it takes as long as a known one.
      const accepted = await authAccepts(
        known?.authEmail ?? 'nobody@id.seatglow.invalid',
        password,
        providers.identity,
      );
      refuseUnless(known && accepted, 'wrongPassword');
      return known.userId;
    },
  );
}

export const signInWithId: Handler<'signInWithId'> = async (
  { login, password },
  context,
) => signInToken(await checkPassword(login, password, context));
