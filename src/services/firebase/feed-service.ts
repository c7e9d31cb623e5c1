import {
  collection,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type OrderByDirection,
  type WhereFilterOp,
} from 'firebase/firestore';
import type { CollectionName, Collections } from '../../../domain/collections';
import { dataOf, docRef } from './document-service';
import { asRefusal } from './errors';

export interface FeedSink<T> {
  /** A value that the server vouches for. */
  next(value: T): void;
  /** The server is out of reach; the last value may be behind. */
  stale(): void;
  /** The feed has ended. */
  fail(error: unknown): void;
}

/** Server data that keeps itself up to date. Equal keys mean equal data. */
export interface Feed<T> {
  key: readonly unknown[];
  listen(sink: FeedSink<T>): () => void;
}

type Field<N extends CollectionName> = keyof Collections[N] & string;
export type Filter<N extends CollectionName> = [
  Field<N>,
  WhereFilterOp,
  unknown,
];

export interface Selection<N extends CollectionName> {
  where: Filter<N>[];
  orderBy?: [Field<N>, OrderByDirection][];
  limit?: number;
}

const WITH_METADATA = { includeMetadataChanges: true };

export const docFeed = <N extends CollectionName>(
  name: N,
  id: string,
): Feed<Collections[N] | null> => ({
  key: [name, id],
  listen: sink =>
    onSnapshot(
      docRef(name, id),
      WITH_METADATA,
      snapshot =>
        snapshot.metadata.fromCache
          ? sink.stale()
          : sink.next(snapshot.exists() ? dataOf(snapshot) : null),
      error => sink.fail(asRefusal(error)),
    ),
});

export const listFeed = <N extends CollectionName>(
  name: N,
  selection: Selection<N>,
): Feed<Collections[N][]> => ({
  key: [name, selection],
  listen(sink) {
    const selected = query(
      collection(getFirestore(), name),
      ...selection.where.map(filter => where(...filter)),
      ...(selection.orderBy ?? []).map(order => orderBy(...order)),
      ...(selection.limit ? [limit(selection.limit)] : []),
    );
    // Only changed documents are converted, so the others' rows need no redraw.
    const items: Collections[N][] = [];
    return onSnapshot(
      selected,
      WITH_METADATA,
      snapshot => {
        for (const {
          oldIndex,
          newIndex,
          doc: changed,
        } of snapshot.docChanges()) {
          if (oldIndex >= 0) {
            items.splice(oldIndex, 1);
          }
          if (newIndex >= 0) {
            items.splice(newIndex, 0, dataOf(changed));
          }
        }
        return snapshot.metadata.fromCache
          ? sink.stale()
          : sink.next([...items]);
      },
      error => sink.fail(asRefusal(error)),
    );
  },
});

/** A feed's data in another shape, which `name` tells apart in the cache. */
export const mapFeed = <T, U>(
  feed: Feed<T>,
  name: string,
  change: (value: T) => U,
): Feed<U> => ({
  key: [...feed.key, name],
  listen: sink =>
    feed.listen({ ...sink, next: value => sink.next(change(value)) }),
});

type ValuesOf<Feeds> = {
  -readonly [K in keyof Feeds]: Feeds[K] extends Feed<infer T> ? T : never;
};

/** Several feeds as one, which speaks once all of them are current. */
export const allFeeds = <const Feeds extends readonly Feed<unknown>[]>(
  feeds: Feeds,
): Feed<ValuesOf<Feeds>> => ({
  key: ['all', ...feeds.map(feed => feed.key)],
  listen(sink) {
    const current = new Map<number, unknown>();
    const speak = () => {
      if (current.size === feeds.length) {
        sink.next(
          feeds.map((_, index) => current.get(index)) as ValuesOf<Feeds>,
        );
      }
    };
    const stops = feeds.map((feed, index) =>
      feed.listen({
        next(value) {
          current.set(index, value);
          speak();
        },
        stale() {
          current.delete(index);
          sink.stale();
        },
        fail: sink.fail,
      }),
    );
    speak();
    return () => stops.forEach(stop => stop());
  },
});

/** Several lists as one. */
export const joinedFeeds = <T>(feeds: Feed<T[]>[]) =>
  mapFeed(allFeeds(feeds), 'joined', lists => lists.flat());
