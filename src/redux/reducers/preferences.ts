import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../domain/common/fields';
import type { ThemeChoice } from '../../themes';

export interface Preferences {
  theme: ThemeChoice;
  /** Null follows the phone. */
  language: Language | null;
}

const initialState: Preferences = { theme: 'dark', language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
