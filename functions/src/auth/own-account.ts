import { parentLinkId } from '../../../domain/auth/model';
import { isRefusal, Refusal } from '../../../domain/common/refusal';
import { leaveStaff } from '../branch/staff';
import { transactWithChores } from '../chores';
import type { Handler, MemberContext } from '../common/context';
import { doc, patch, readExisting } from '../common/store';
import { contactFrom } from './contact';
import { endSignIn } from './end-sign-in';
import { dropResetCodes, setPassword } from './passwords';
import { checkPassword } from './sign-in';

async function confirmPassword(password: string, context: MemberContext) {
  await checkPassword(context.caller.login!, password, context).catch(error => {
    throw isRefusal(error, 'wrongPassword')
      ? new Refusal('notYourPassword', { field: 'password' })
      : error;
  });
}

export const replacePassword: Handler<'replacePassword'> = async (
  { password, newPassword },
  context,
) => {
  await confirmPassword(password, context);
  return setPassword(context.caller.id, newPassword, context.now);
};

export const saveContact: Handler<'saveContact'> = async (
  { password, ...typed },
  context,
) => {
  const contact = contactFrom(typed);
  await confirmPassword(password, context);
  await dropResetCodes(context.caller.id);
  await doc('users', context.caller.id).update({ ...contact });
};

export const deleteAccount: Handler<'deleteAccount'> = async (
  { password },
  context,
) => {
  await confirmPassword(password, context);
  await transactWithChores(context, async (tx, afterwards) => {
    const ref = doc('users', context.caller.id);
    const user = await readExisting(ref, tx);
    if (user.role === 'teacher') {
      await leaveStaff(tx, afterwards, user);
    } else if (user.role === 'parent') {
      user.studentIds.forEach(studentId =>
        tx.delete(doc('parentLinks', parentLinkId(user.id, studentId))),
      );
    }
    endSignIn(tx, afterwards, user, context.now);
    // A student's enrollment stays with the branch.
    if (user.role === 'student') {
      patch(tx, ref, { email: null, phone: null });
    } else {
      tx.delete(ref);
    }
    afterwards({ kind: 'eraseContent', userId: user.id });
  });
};
