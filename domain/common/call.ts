import type { z } from 'zod';

/** Who may call a function. `family` is a student or a parent. */
export type Audience =
  'anyone' | 'member' | 'student' | 'parent' | 'family' | 'teacher' | 'manager';

export interface CallSpec {
  who: Audience;
  input: z.ZodType;
  /** Carries the answer's type; a call without it answers nothing. */
  output?: z.ZodType;
}

export type CallSpecs = Record<string, CallSpec>;
