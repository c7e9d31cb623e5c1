import { z } from 'zod';

/** What can be wrong with a typed value. The app has a sentence for each. */
export type Problem =
  | 'characters'
  | 'code'
  | 'currency'
  | 'date'
  | 'email'
  | 'hours'
  | 'login'
  | 'phone'
  | 'price'
  | 'seats'
  | 'time'
  | 'timezone';

export const problem = (name: Problem, field?: string) => ({
  params: { problem: name },
  path: field ? [field] : undefined,
});

const matching = (pattern: RegExp) => (value: string) => pattern.test(value);

/** One line of a person's text, composed (NFC) so that equal words compare equal. */
export const line = (max: number, min = 1) =>
  z
    .string()
    .normalize()
    .trim()
    .min(min)
    .max(max)
    .refine(matching(/^[^\p{Cc}\p{Cs}]*$/u), problem('characters'));

export const paragraph = (max: number, min = 1) =>
  z
    .string()
    .normalize()
    .trim()
    .min(min)
    .max(max)
    .refine(matching(/^\P{Cs}*$/u), problem('characters'));

/** A field that may be missing, null or left blank; all three become null. */
export const optional = <T>(field: z.ZodType<T, string>) =>
  z
    .string()
    .nullish()
    .transform(value => (value?.trim() ? value : null))
    .pipe(field.nullable());

export const documentId = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9:-]{0,127}$/);

export const personName = line(60);

/** Why a teacher did something, as the family will read it. */
export const reasonText = line(200);

/** Epoch milliseconds. */
export const instant = z.int().min(0).max(Date.UTC(2100, 0));

export const isoDate = z
  .string()
  .refine(
    value => z.regexes.date.test(value) && value >= '2000' && value < '2100',
    problem('date'),
  );

export const clockTime = z
  .string()
  .refine(matching(/^([01]\d|2[0-3]):[0-5]\d$/), problem('time'));

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine(matching(z.regexes.email), problem('email'));

/** As typed. The server turns it into E.164, and refuses what is no number. */
const phone = z
  .string()
  .trim()
  .refine(matching(/^\+?[\d\s().-]{7,24}$/), problem('phone'));

export const contactFields = { email: optional(email), phone: optional(phone) };

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];
