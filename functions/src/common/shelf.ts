import type { DocumentReference } from 'firebase-admin/firestore';
import { uniqBy } from 'es-toolkit';
import { readAll, type Transaction } from './store';

/**
 * Holds the documents that one request or transaction has read. An early step
 * can fetch what a later one will need, which saves that step its round trip.
 */
export function createShelf(tx?: Transaction) {
  const held = new Map<string, object | undefined>();
  return {
    tx,
    async fetch(refs: DocumentReference<object>[]) {
      const missing = uniqBy(refs, ({ path }) => path).filter(
        ({ path }) => !held.has(path),
      );
      const found = await readAll(missing, tx);
      missing.forEach(({ path }, index) => held.set(path, found[index]));
    },
    get: <T extends object>(ref: DocumentReference<T>) =>
      held.get(ref.path) as T | undefined,
  };
}
