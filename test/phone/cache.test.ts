import { QueryObserver, skipToken } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { range } from 'es-toolkit';
import { DAY, SECOND } from '../../domain/common/calendar';
import {
  CACHE_KEY,
  createCache,
  MAX_IDLE_FEEDS,
  MAX_SAVED,
} from '../../src/hooks/data/cache';
import { storage } from '../../src/utils';

jest.useFakeTimers();
beforeEach(() => storage.removeItem(CACHE_KEY));

function cacheOf(memberId: string, stay = true) {
  const { client, persistOptions } = createCache(memberId, () => stay);
  const options = { queryClient: client, ...persistOptions };
  const names = () =>
    client
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey[0]);
  return {
    names,
    /** Puts a feed on screen, and gives the function that takes it off. */
    show(name: unknown, value = 'rows', keep = true) {
      jest.advanceTimersByTime(SECOND);
      const leave = new QueryObserver(client, {
        queryKey: [name],
        queryFn: skipToken,
        gcTime: Infinity,
        meta: { keep },
      }).subscribe(() => {});
      client.setQueryData([name], { value, staleSince: Date.now() });
      return leave;
    },
    save: () => persistQueryClientSave(options),
    restore: () => persistQueryClientRestore(options).then(names),
  };
}

test('memory holds the feeds on screen and only the newest others', () => {
  const cache = cacheOf('p1');
  cache.show('home');
  range(500).forEach(visit => cache.show(visit)());
  expect(cache.names()).toEqual(['home', ...range(500 - MAX_IDLE_FEEDS, 500)]);
});

test('storage holds the newest feeds that fit, and one too large displaces none', async () => {
  const cache = cacheOf('p1');
  cache.show('small');
  range(6).forEach(name => cache.show(name, 'x'.repeat(0.3 * MAX_SAVED)));
  cache.show('huge', 'x'.repeat(MAX_SAVED));
  await cache.save();
  expect((await storage.getItem(CACHE_KEY)).length).toBeLessThan(MAX_SAVED);
  expect(await cacheOf('p1').restore()).toEqual([5, 4, 3, 'small']);
});

test.each([
  ['its member after 29 days', 'p1', 29, ['home']],
  ['its member after 31 days', 'p1', 31, []],
  ['another member', 'p2', 0, []],
])('what is restored for %s', async (_, memberId, days, restored) => {
  const cache = cacheOf('p1');
  cache.show('home');
  cache.show('contacts', 'rows', false);
  await cache.save();
  jest.advanceTimersByTime(days * DAY);
  expect(await cacheOf(memberId).restore()).toEqual(restored);
});

test('nothing is stored without "Stay signed in"', async () => {
  const cache = cacheOf('p1', false);
  cache.show('home');
  await cache.save();
  expect(await storage.getItem(CACHE_KEY)).toBeNull();
});
