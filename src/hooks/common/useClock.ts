import { useSyncExternalStore } from 'react';
import { SECOND, wholeSeconds } from '../../../domain/common/calendar';

const watchers = new Set<() => void>();
let ticker: ReturnType<typeof setInterval>;

function watch(onTick: () => void) {
  if (watchers.size === 0) {
    ticker = setInterval(() => watchers.forEach(watcher => watcher()), SECOND);
  }
  watchers.add(onTick);
  return () => {
    watchers.delete(onTick);
    if (watchers.size === 0) {
      clearInterval(ticker);
    }
  };
}

/** A value that depends on the time. The component redraws only when the value changes. */
export const useClock = <T extends string | number | boolean>(
  read: (now: number) => T,
) => useSyncExternalStore(watch, () => read(wholeSeconds(Date.now())));

/** The time, for a component that redraws only when `shown` comes out differently. */
export function useNow(shown: (now: number) => unknown) {
  useClock(now => JSON.stringify([shown(now)]));
  return Date.now();
}
