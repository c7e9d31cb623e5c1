import { z } from 'zod';
import type { CallSpecs } from '../common/call';
import {
  invitationCode,
  newLogin,
  newPassword,
  typedLogin,
  typedPassword,
} from './credentials';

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
} satisfies CallSpecs;
