import { compact, minBy } from 'es-toolkit';
import type { Live } from './useLive';

/** Several live sources as one: loaded when all are, and as stale as the stalest. */
export function together<T>(
  sources: Live<unknown>[],
  combine: () => T,
): Live<T> {
  return {
    data: sources.every(({ data }) => data !== undefined)
      ? combine()
      : undefined,
    staleSince:
      minBy(compact(sources.map(source => source.staleSince)), at => at) ??
      null,
    error: sources.find(source => source.error)?.error,
    offline: sources.some(source => source.offline),
    retry: () => sources.forEach(source => source.retry()),
  };
}
