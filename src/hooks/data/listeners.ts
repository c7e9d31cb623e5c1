import { hashKey, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Feed } from '../../services';

/** What the cache holds for a feed. */
export interface Reading<T> {
  value?: T;
  /** When the value was last known to be true; null while it is live. */
  staleSince: number | null;
  error?: unknown;
}

export const goneStale = <T>(reading: Reading<T> | undefined) =>
  reading?.staleSince === null
    ? { ...reading, staleSince: Date.now() }
    : undefined;

/** Runs one listener for each feed in use, and writes what it hears into the cache. */
export function createListeners(client: QueryClient) {
  const running = new Map<string, { users: number; stop(): void }>();

  function listen<T>({ key, listen: start }: Feed<T>) {
    const write = (reading: Reading<T>) => client.setQueryData(key, reading);
    const stale = () => client.setQueryData<Reading<T>>(key, goneStale);
    if (client.getQueryData<Reading<T>>(key)?.error) {
      write({ staleSince: null });
    }
    const stop = start({
      // The system may freeze a backgrounded app at any moment.
      next: value =>
        write({
          value,
          staleSince:
            AppState.currentState === 'background' ? Date.now() : null,
        }),
      stale,
      // What the member may no longer read leaves the cache too.
      fail: error => write({ error, staleSince: null }),
    });
    return () => {
      stop();
      stale();
    };
  }

  return {
    hold(feed: Feed<unknown>) {
      const hash = hashKey(feed.key);
      const entry = running.get(hash) ?? { users: 0, stop: listen(feed) };
      running.set(hash, entry);
      entry.users++;
      return () => {
        if (--entry.users === 0) {
          running.delete(hash);
          entry.stop();
        }
      };
    },
    restart(feed: Feed<unknown>) {
      const entry = running.get(hashKey(feed.key));
      if (entry) {
        entry.stop();
        entry.stop = listen(feed);
      }
    },
  };
}
