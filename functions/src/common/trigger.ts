import type { CollectionName, Collections } from '../../../domain/collections';
import type { Context } from './context';

/** A document before and after a write. The side on which it does not exist is undefined. */
export interface Change<T> {
  before?: T;
  after?: T;
}

/** Runs at least once for each write, in any order, and again if it throws. `now` is the write's time. */
export type Trigger<N extends CollectionName> = (
  change: Change<Collections[N]>,
  context: Context,
) => Promise<unknown>;
