import {
  getFirestore,
  runTransaction,
  type Transaction,
} from 'firebase/firestore';
import { rethrowAsRefusal } from './errors';

/** Writes now or fails. A plain write would wait out an outage, and land long after the member gave up. */
export const writeNow = (work: (tx: Transaction) => unknown) =>
  runTransaction(
    getFirestore(),
    async tx => {
      await work(tx);
    },
    { maxAttempts: 1 },
  ).catch(rethrowAsRefusal);
