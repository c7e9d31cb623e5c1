import { FieldValue } from 'firebase-admin/firestore';
import { MINUTE } from '../../../domain/common/calendar';
import {
  isRefusal,
  refuseUnless,
  type Reason,
} from '../../../domain/common/refusal';
import { idFrom } from '../common/ids';
import { doc, readAll, transact } from '../common/store';

const WINDOW = 30 * MINUTE;

export interface Limit {
  /** What is counted, such as one ID from one address. */
  key: string[];
  tries: number;
}

const counterOf = ({ key }: Limit) => doc('attempts', idFrom(...key));

/** Counts one try against each limit, or refuses if any is used up. */
export function spendTry(limits: Limit[], now: number) {
  return transact(async tx => {
    const counters = await readAll(limits.map(counterOf), tx);
    limits.forEach((limit, index) => {
      const ref = counterOf(limit);
      const stored = counters[index];
      const { count, expiresAt } =
        stored && stored.expiresAt > now
          ? stored
          : { count: 0, expiresAt: now + WINDOW };
      refuseUnless(count < limit.tries, 'tooManyTries');
      tx.set(ref, { id: ref.id, count: count + 1, expiresAt });
    });
  });
}

/**
 * Runs a guess at a secret. The try is spent first, so that guesses sent
 * together all count, and given back unless the guess is refused as `wrong`.
 */
export async function limitGuesses<T>(
  limits: Limit[],
  wrong: Reason,
  now: number,
  guess: () => Promise<T>,
) {
  await spendTry(limits, now);
  let missed = false;
  try {
    return await guess();
  } catch (error) {
    missed = isRefusal(error, wrong);
    throw error;
  } finally {
    if (!missed) {
      await Promise.all(
        limits.map(limit =>
          counterOf(limit).update({ count: FieldValue.increment(-1) }),
        ),
      );
    }
  }
}

export const forgetTries = (limits: Limit[]) =>
  Promise.all(limits.map(limit => counterOf(limit).delete()));
