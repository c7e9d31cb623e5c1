import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { deleteApp, getApps } from 'firebase/app';
import { AppState } from 'react-native';
import { App } from '../../../App';
import { totalsOf } from '../../../domain/attendance/totals';
import type { User } from '../../../domain/auth/model';
import { HOUR, weekRange } from '../../../domain/common/calendar';
import { phone } from '../../../src/device/phone';
import { CACHE_KEY, createCache } from '../../../src/hooks/data/cache';
import { PAGE_SIZE } from '../../../src/hooks/data/usePaged';
import { createStore, signedIn } from '../../../src/redux';
import * as services from '../../../src/services';
import { storage } from '../../../src/utils';
import { secrets } from './keychain';
import { branch, room, student, today } from './records';

const PROJECT = { apiKey: 'key', projectId: 'demo-seatglow', appId: 'app' };

const STORE_KEY = 'persist:phone';
export const SIGN_IN_KEY = `firebase:authUser:${PROJECT.apiKey}:[DEFAULT]`;

export function storeSignIn({ id }: User) {
  secrets.set(
    SIGN_IN_KEY,
    JSON.stringify({
      uid: id,
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager: {
        refreshToken: 'refresh',
        accessToken: 'access',
        expirationTime: Date.now() + HOUR,
      },
    }),
  );
}

/** Leaves on the phone what a visit with "Stay signed in" does. */
export async function rememberVisit(member: User) {
  storeSignIn(member);

  const { store, persistor } = createStore();
  await new Promise<void>(resolve => persistor.subscribe(resolve));
  store.dispatch(signedIn({ member, stay: true }));
  await waitFor(async () =>
    expect(await storage.getItem(STORE_KEY)).toContain(member.name),
  );

  const week = weekRange(today.date);
  const seen: [services.Feed<unknown>, unknown][] = [
    [
      services.allFeeds([
        services.branchesFeed(member.branchIds),
        services.studentsFeed(member.studentIds),
      ]),
      [[branch], member.studentIds.map(() => student)],
    ],
    [services.rosterFeed(branch.id), [student]],
    [services.roomsFeed(member, PAGE_SIZE), [room]],
    [
      services.studentDaysFeed({ studentId: student.id }, week),
      [{ ...today, ...totalsOf(today.sessions), corrections: [] }],
    ],
  ];
  const { client, persistOptions } = createCache(member.id, () => true);
  client.setQueryDefaults([], { meta: { keep: true }, gcTime: Infinity });
  for (const [{ key }, value] of seen) {
    client.setQueryData(key, { value, staleSince: null });
  }
  await persistQueryClientSave({ queryClient: client, ...persistOptions });
}

export async function launch(handedIn = {}) {
  AppState.currentState = 'active';
  const { auth } = services.startFirebase(PROJECT, phone.signInPersistence);
  render(<App device={phone} vendors={{}} {...handedIn} />);
  await act(() => auth.authStateReady());
  return auth;
}

export async function uninstall() {
  cleanup();
  await Promise.all(getApps().map(deleteApp));
  await Promise.all([STORE_KEY, CACHE_KEY].map(storage.removeItem));
}

export async function tap(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  // A change of tab ends a few frames later.
  await act(() => delay(100));
}

export const heading = (name: string | RegExp) =>
  screen.findByRole('heading', { name });
