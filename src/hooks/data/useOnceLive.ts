import { useState } from 'react';
import type { Live } from './useLive';

/** Holds saved data back until the server has confirmed it once for `key`, so that a form never starts from old values. */
export function useOnceLive<T>(source: Live<T>, key: string): Live<T> {
  const [confirmed, setConfirmed] = useState<string>();
  if (
    confirmed !== key &&
    source.data !== undefined &&
    source.staleSince === null
  ) {
    setConfirmed(key);
  }
  return confirmed === key ? source : { ...source, data: undefined };
}
