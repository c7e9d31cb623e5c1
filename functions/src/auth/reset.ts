import { isEqual } from 'es-toolkit';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  isEmailLogin,
} from '../../../domain/auth/credentials';
import { calls } from '../../../domain/calls';
import { MINUTE } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import { studentOf } from '../branch/lookups';
import type { Handler } from '../common/context';
import { idFrom, randomCode } from '../common/ids';
import {
  doc,
  patch,
  read,
  readAll,
  readExisting,
  transact,
} from '../common/store';
import type { Trigger } from '../common/trigger';
import { checked } from '../common/validation';
import { loginDoc } from './accounts';
import { forgetTries, limitGuesses, spendTry } from './attempts';
import { deliver, letterOf } from './messengers';
import { setPassword } from './passwords';
import { passwordLimits } from './sign-in';

const LIFETIME = 15 * MINUTE;

// Kept apart, so that a stranger who asks for a code cannot cancel one that was handed over.
const KINDS = ['sent', 'handedOver'] as const;
const codeDoc = (login: string, kind: (typeof KINDS)[number]) =>
  doc('resetCodes', idFrom(login, kind));

async function storeCode(
  login: string,
  kind: (typeof KINDS)[number],
  issuedBy: string | null,
  now: number,
) {
  const ref = codeDoc(login, kind);
  const owner = await read(loginDoc(login));
  const issued = {
    code: randomCode(CODE_ALPHABET, CODE_LENGTH),
    expiresAt: now + LIFETIME,
  };
  await ref.set({
    ...issued,
    id: ref.id,
    userId: owner?.userId ?? null,
    issuedBy,
    unsent: kind === 'sent',
  });
  return issued;
}

/** Does the same work for any login, and leaves the sending to a trigger: neither its answer nor its time tells who exists. */
export const sendResetCode: Handler<'sendResetCode'> = async (
  { login },
  { address, now, providers },
) => {
  refuseUnless(providers.mail ?? providers.sms, 'codesNotSetUp');
  await spendTry(
    [
      { key: ['resetAsked', login, address], tries: 3 },
      { key: ['resetAsked', login], tries: 9 },
    ],
    now,
  );
  await storeCode(login, 'sent', null, now);
};

export const deliverResetCode: Trigger<'resetCodes'> = async (
  { after },
  { providers },
) => {
  if (!after?.unsent || !after.userId) {
    return;
  }
  const ref = doc('resetCodes', after.id);
  const [current, user] = await readAll([ref, doc('users', after.userId)]);
  if (!user || !isEqual(current, after)) {
    return;
  }
  const delivery = await deliver(
    {
      phone: user.phone,
      email:
        user.email ??
        (user.login && isEmailLogin(user.login) ? user.login : null),
    },
    letterOf('reset', { code: after.code }),
    providers,
  );
  refuseUnless(
    delivery !== 'failed' || Date.now() > after.expiresAt,
    'offline',
  );
  await transact(
    async tx =>
      isEqual(await read(ref, tx), after) && patch(tx, ref, { unsent: false }),
  );
};

export const redeemResetCode: Handler<'redeemResetCode'> = async (
  { login, code, newPassword },
  { address, now },
) => {
  // A code that is handed over starts a new count, so that a classmate's guesses cannot spoil it.
  const counted = [
    'reset',
    login,
    (await read(codeDoc(login, 'handedOver')))?.code ?? '',
  ];
  const limits = [
    { key: [...counted, address], tries: 5 },
    { key: counted, tries: 15 },
  ];
  const userId = await limitGuesses(limits, 'resetCodeWrong', now, () =>
    transact(async tx => {
      const [owner, ...codes] = await readAll(
        [loginDoc(login), ...KINDS.map(kind => codeDoc(login, kind))],
        tx,
      );
      const match = codes.find(
        one => one?.code === code && now < one.expiresAt,
      );
      refuseUnless(owner && match?.userId === owner.userId, 'resetCodeWrong', {
        field: 'code',
      });
      tx.delete(doc('resetCodes', match.id));
      return owner.userId;
    }),
  );
  await forgetTries(passwordLimits(login, address));
  return setPassword(userId, newPassword, now);
};

export const issueResetCode: Handler<'issueResetCode'> = async (
  { studentId },
  { caller, now },
) => {
  const login = await transact(async tx => {
    const { resets } = await studentOf(caller, studentId, tx);
    const user = await readExisting(doc('users', studentId), tx);
    refuseUnless(user.login, 'notJoined');
    patch(tx, doc('students', studentId), {
      resets: [...resets.slice(-49), { byName: caller.name, at: now }],
    });
    return user.login;
  });
  return {
    ...(await storeCode(login, 'handedOver', caller.id, now)),
    delivery: 'noContact',
    login,
  };
};

/** For an operator, when a member can be reached in no other way. */
export async function operatorResetCode(typed: unknown, now: number) {
  const { login } = checked(calls.sendResetCode.input, typed);
  if (!(await read(loginDoc(login)))) {
    throw new Error(`Nobody signs in as ${login}.`);
  }
  return (await storeCode(login, 'handedOver', null, now)).code;
}
