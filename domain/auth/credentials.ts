import { z } from 'zod';
import { DAY } from '../common/calendar';
import { problem } from '../common/fields';

/** Leaves out 0, O, 1, I and L, which look alike. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;
export const CODE_LIFETIME = 7 * DAY;

const tidyCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();

const SPELLED_CODE = new RegExp(
  `\\b[${CODE_ALPHABET}]{4}-?[${CODE_ALPHABET}]{4}\\b`,
);

/** The code in what was typed or pasted. Phones copy a whole message, and not only its code. */
export const codeIn = (text: string) =>
  tidyCode(SPELLED_CODE.exec(text)?.[0] ?? text)
    .replace(/[^A-Z\d]/g, '')
    .slice(0, CODE_LENGTH);

export const spellCode = (code: string) =>
  `${code.slice(0, 4)}-${code.slice(4)}`;

export const invitationCode = z
  .string()
  .max(64)
  .overwrite(tidyCode)
  .refine(
    code => code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code),
    problem('code'),
  );

export const isEmailLogin = (login: string) => login.includes('@');

export const typedLogin = z.string().trim().toLowerCase().min(1).max(254);

export const newLogin = typedLogin.refine(
  login =>
    (isEmailLogin(login) ? z.regexes.email : /^[a-z\d][a-z\d._-]{2,39}$/).test(
      login,
    ),
  problem('login'),
);

export const typedPassword = z.string().min(1).max(128);
export const newPassword = z.string().min(8).max(128);
