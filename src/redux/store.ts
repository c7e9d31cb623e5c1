import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector, useStore } from 'react-redux';
import {
  createTransform,
  PERSIST,
  persistReducer,
  persistStore,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { storage } from '../utils';
import { outboxSlice } from './reducers/outbox';
import { preferencesSlice } from './reducers/preferences';
import { sessionSlice } from './reducers/session';
import { uploadsSlice } from './reducers/uploads';

const reducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  outboxSlice,
  uploadsSlice,
);

export type PhoneState = ReturnType<typeof reducer>;

const onlyWhenStaying = createTransform<object, object, PhoneState>(
  (slice, name, { session }) =>
    session.stay || name === 'preferences' ? slice : {},
  slice => slice,
);

export function createStore() {
  const store = configureStore({
    reducer: persistReducer<PhoneState>(
      {
        key: 'phone',
        version: 1,
        blacklist: [uploadsSlice.name],
        storage,
        transforms: [onlyWhenStaying],
        stateReconciler: autoMergeLevel2,
        timeout: 0,
      },
      reducer,
    ),
    middleware: defaults =>
      defaults({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST] },
      }),
  });
  return { store, persistor: persistStore(store) };
}

export const usePhoneState = useSelector.withTypes<PhoneState>();
export const usePhoneStore = () => useStore<PhoneState>();
