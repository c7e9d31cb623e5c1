import { z } from 'zod';
import type { CallSpecs } from '../common/call';
import { contactFields, documentId } from '../common/fields';
import {
  invitationCode,
  newLogin,
  newPassword,
  typedLogin,
  typedPassword,
} from './credentials';
import type { IssuedCode } from './model';

const customToken = z.custom<{ token: string }>();

export const authCalls = {
  redeemInvitation: {
    who: 'anyone',
    input: z.object({
      code: invitationCode,
      login: newLogin,
      password: newPassword,
    }),
    output: customToken,
  },
  signInWithId: {
    who: 'anyone',
    input: z.object({ login: typedLogin, password: typedPassword }),
    output: customToken,
  },
  addChild: {
    who: 'parent',
    input: z.object({ code: invitationCode }),
    output: z.custom<{ studentId: string }>(),
  },
  sendResetCode: { who: 'anyone', input: z.object({ login: typedLogin }) },
  redeemResetCode: {
    who: 'anyone',
    input: z.object({ login: typedLogin, code: invitationCode, newPassword }),
    output: customToken,
  },
  issueResetCode: {
    who: 'manager',
    input: z.object({ studentId: documentId }),
    output: z.custom<IssuedCode & { login: string }>(),
  },
  replacePassword: {
    who: 'member',
    input: z.object({ password: typedPassword, newPassword }),
    output: customToken,
  },
  /** Reset codes go to these, so changing them takes the password. */
  saveContact: {
    who: 'member',
    input: z.object({ ...contactFields, password: typedPassword }),
  },
  deleteAccount: {
    who: 'member',
    input: z.object({ password: typedPassword }),
  },
} satisfies CallSpecs;
