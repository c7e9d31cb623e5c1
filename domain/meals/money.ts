import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { problem, type Language } from '../common/fields';

const formatOf = memoize((style: string) => {
  const [currency, language] = style.split(' ');
  return new Intl.NumberFormat(language, { style: 'currency', currency });
});

/** Digits after the point: 0 for KRW, 2 for USD. */
const decimalsOf = (currency: string) =>
  formatOf(`${currency} en`).resolvedOptions().maximumFractionDigits ?? 0;

export const inMajorUnits = (amount: number, currency: string) =>
  amount / 10 ** decimalsOf(currency);

export const moneyText = (
  amount: number,
  currency: string,
  language: Language,
) => formatOf(`${currency} ${language}`).format(inMajorUnits(amount, currency));

const MAX_PRICE = 100_000_000;

/** In minor units. */
export const price = z.int().min(1).max(MAX_PRICE);

/** A price as typed, such as "5,000" or "5.50". "5,50" could mean two things, and is refused. */
export const typedPrice = (currency: string) =>
  z
    .string()
    .normalize('NFKC')
    .trim()
    .transform(text => {
      const [, whole, fraction = ''] =
        /^(\d{1,3}(?:,\d{3})*|\d+)(?:\.(\d+))?$/.exec(text) ?? [];
      const decimals = decimalsOf(currency);
      return whole && fraction.length <= decimals
        ? Number(whole.replaceAll(',', '') + fraction.padEnd(decimals, '0'))
        : 0;
    })
    .refine(amount => price.safeParse(amount).success, {
      params: {
        ...problem('price').params,
        example: decimalsOf(currency)
          ? (5.5).toFixed(decimalsOf(currency))
          : '5,000',
      },
    });
