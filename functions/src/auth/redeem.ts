import { FieldValue } from 'firebase-admin/firestore';
import type { Invitation, User } from '../../../domain/auth/model';
import { MINUTE } from '../../../domain/common/calendar';
import { Refusal, refuseUnless } from '../../../domain/common/refusal';
import { linkChild } from '../branch/family';
import type { Handler } from '../common/context';
import {
  doc,
  patch,
  read,
  readAll,
  readExisting,
  transact,
} from '../common/store';
import {
  createAuthAccount,
  deleteAuthAccount,
  loginDoc,
  newUser,
  signInToken,
} from './accounts';
import { limitGuesses } from './attempts';

/** Longer than a function may run, so a claim this old belongs to one that died. */
const CLAIM_LIFETIME = 1.5 * MINUTE;
const CODE_TRIES = 5;
const CODE = { field: 'code' };

function usable(invitation: Invitation | undefined, now: number) {
  refuseUnless(invitation, 'codeUnknown', CODE);
  const claimed =
    invitation.claimedAt !== null &&
    now < invitation.claimedAt + CLAIM_LIFETIME;
  refuseUnless(!invitation.usedBy && !claimed, 'codeUsed', CODE);
  refuseUnless(now < invitation.expiresAt, 'codeExpired', CODE);
  return invitation;
}

const claim = (code: string, login: string, now: number) =>
  transact(async tx => {
    const ref = doc('invitations', code);
    const [stored, taken] = await readAll([ref, loginDoc(login)], tx);
    const invitation = usable(stored, now);
    refuseUnless(!taken, 'loginTaken', { field: 'login' });
    patch(tx, ref, { claimedAt: now });
    return invitation;
  });

const join = (
  { code, memberId }: Invitation,
  login: string,
  authEmail: string,
  now: number,
) =>
  transact(async tx => {
    const [invitation, taken, enrolled] = await readAll(
      [doc('invitations', code), loginDoc(login), doc('users', memberId)],
      tx,
    );
    if (taken?.authEmail === authEmail && taken.userId === memberId) {
      return; // A retry of a commit whose answer was lost.
    }
    refuseUnless(invitation, 'codeUnknown', CODE);
    refuseUnless(!taken, 'loginTaken', { field: 'login' });
    const user: User = {
      ...(enrolled ?? newUser({ ...invitation, id: memberId }, now)),
      manager: invitation.manager,
      login,
    };
    const member =
      user.role === 'parent'
        ? await linkChild(tx, user, invitation, now)
        : user;
    tx.set(doc('users', memberId), member);
    if (member.role === 'teacher') {
      patch(tx, doc('branches', member.branchId), {
        teachers: FieldValue.arrayUnion({ id: memberId, name: member.name }),
      });
    }
    tx.set(loginDoc(login), {
      id: loginDoc(login).id,
      userId: memberId,
      authEmail,
    });
    patch(tx, doc('invitations', code), { usedBy: memberId });
  });

// Auth and Firestore share no transaction. The claim lets one redemption at a
// time make the Auth account, which is worth nothing until `join` commits.
export const redeemInvitation: Handler<'redeemInvitation'> = async (
  { code, login, password },
  { address, now },
) => {
  // Counted by address and the code's first letters: guessing is slow, and one
  // person's typing mistakes stop nobody else on the branch's network.
  const limit = { key: ['code', address, code.slice(0, 2)], tries: CODE_TRIES };
  const invitation = await limitGuesses([limit], 'codeUnknown', now, () =>
    claim(code, login, now),
  );
  const { memberId } = invitation;
  try {
    await deleteAuthAccount(memberId);
    const authEmail = await createAuthAccount(
      { ...invitation, id: memberId },
      login,
      password,
    );
    await join(invitation, login, authEmail, now);
  } catch (error) {
    // After any other failure `join` may have committed, so the account stays.
    if (error instanceof Refusal) {
      await deleteAuthAccount(memberId);
      if (error.reason !== 'codeUnknown') {
        await doc('invitations', code).update({ claimedAt: null });
      }
    }
    throw error;
  }
  return signInToken(memberId);
};

export const addChild: Handler<'addChild'> = async (
  { code },
  { caller, now },
) => {
  const limit = { key: ['code', caller.id], tries: CODE_TRIES };
  return limitGuesses([limit], 'codeUnknown', now, () =>
    transact(async tx => {
      const invitation = usable(await read(doc('invitations', code), tx), now);
      const before = await readExisting(doc('users', caller.id), tx);
      refuseUnless(
        invitation.role === 'parent' && invitation.studentId,
        'codeNotForParent',
        CODE,
      );
      refuseUnless(
        !before.studentIds.includes(invitation.studentId),
        'alreadyLinked',
        CODE,
      );
      const after = await linkChild(tx, before, invitation, now);
      tx.set(doc('users', caller.id), after);
      patch(tx, doc('invitations', code), { usedBy: caller.id });
      return { studentId: invitation.studentId };
    }),
  );
};
