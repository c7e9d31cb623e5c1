import type { z } from 'zod';
import { announcementCalls } from './announcements/calls';
import { attendanceCalls } from './attendance/calls';
import { authCalls } from './auth/calls';
import { branchCalls } from './branch/calls';
import { chatCalls } from './chat/calls';
import { mealCalls } from './meals/calls';
import { mentoringCalls } from './mentoring/calls';

/** Every callable function: who may call it, what it takes and what it gives. */
export const calls = {
  ...authCalls,
  ...branchCalls,
  ...attendanceCalls,
  ...announcementCalls,
  ...chatCalls,
  ...mealCalls,
  ...mentoringCalls,
};

export type Calls = typeof calls;
export type CallName = keyof Calls;
export type CallInput<N extends CallName> = z.input<Calls[N]['input']>;
export type CheckedInput<N extends CallName> = z.output<Calls[N]['input']>;
export type CallOutput<N extends CallName> = Calls[N] extends {
  output: z.ZodType<infer Output>;
}
  ? Output
  : void;

export const FUNCTIONS_REGION = 'asia-northeast3';
