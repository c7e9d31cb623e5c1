import {
  PersistQueryClientProvider,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '../../../domain/common/calendar';
import { usePhoneState, usePhoneStore } from '../../redux';
import { storage } from '../../utils';
import { CACHE_KEY, createCache } from './cache';
import { goneStale, type createListeners } from './listeners';

export const ListenersContext = createContext<ReturnType<
  typeof createListeners
> | null>(null);

/** Gives each sign-in a cache of its own, and removes it from the phone afterwards. */
export function MemberCache({ children }: { children: ReactNode }) {
  const store = usePhoneStore();
  const memberId = usePhoneState(({ session }) => session.member?.id ?? '');
  const { client, persistOptions, listeners } = useMemo(
    () =>
      createCache(memberId, () => {
        const { member, stay } = store.getState().session;
        return stay && member?.id === memberId;
      }),
    [memberId, store],
  );

  useEffect(() => {
    if (!memberId) {
      storage.removeItem(CACHE_KEY);
      return;
    }
    // Saving moves "last updated" forward for data that is live but unchanged.
    const heartbeat = setInterval(
      () => persistQueryClientSave({ queryClient: client, ...persistOptions }),
      MINUTE,
    );
    const appState = AppState.addEventListener('change', state => {
      if (state === 'background') {
        client.setQueriesData({}, goneStale);
      }
    });
    return () => {
      clearInterval(heartbeat);
      appState.remove();
    };
  }, [memberId, client, persistOptions]);

  return (
    <PersistQueryClientProvider
      key={memberId}
      client={client}
      persistOptions={persistOptions}
    >
      <ListenersContext value={listeners}>{children}</ListenersContext>
    </PersistQueryClientProvider>
  );
}
