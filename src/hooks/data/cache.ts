import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit';
import { DAY } from '../../../domain/common/calendar';
import { storage } from '../../utils';
import { createListeners, goneStale, type Reading } from './listeners';

export const CACHE_KEY = 'cache';
/** How many feeds are kept besides those on screen. */
export const MAX_IDLE_FEEDS = 40;
const MAX_AGE = 30 * DAY;
/** In characters. A roster of 1,200 takes under half of it. */
export const MAX_SAVED = 2_000_000;

/** Saves the most recently live feeds that fit. */
function serialize(saved: PersistedClient) {
  let room = MAX_SAVED;
  const queries = orderBy(
    saved.clientState.queries,
    [({ state }) => (state.data as Reading<unknown>).staleSince],
    ['desc'],
  ).filter(query => {
    const size = JSON.stringify(query).length;
    const fits = size <= room;
    room -= fits ? size : 0;
    return fits;
  });
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

function dropOldest(client: QueryClient) {
  const cache = client.getQueryCache();
  const idle = cache.findAll({
    predicate: query =>
      query.getObserversCount() === 0 && query.state.dataUpdatedAt > 0,
  });
  orderBy(idle, [query => query.state.dataUpdatedAt], ['desc'])
    .slice(MAX_IDLE_FEEDS)
    .forEach(query => cache.remove(query));
}

/** One member's server data. It reaches the phone's storage only while `mayKeep` says so. */
export function createCache(memberId: string, mayKeep: () => boolean) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  client
    .getQueryCache()
    .subscribe(({ type }) => type === 'observerRemoved' && dropOldest(client));

  const persistOptions = {
    buster: `1:${memberId}`,
    maxAge: MAX_AGE,
    persister: createAsyncStoragePersister({
      key: CACHE_KEY,
      serialize,
      storage: {
        ...storage,
        setItem: (key, value) => mayKeep() && storage.setItem(key, value),
      },
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }: Query) =>
        meta?.keep === true &&
        (state.data as Reading<unknown> | undefined)?.value !== undefined,
      serializeData: (reading: Reading<unknown>) =>
        goneStale(reading) ?? reading,
    },
  };
  return { client, persistOptions, listeners: createListeners(client) };
}
