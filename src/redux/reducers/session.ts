import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../domain/auth/model';

interface SessionState {
  /** Kept here because Auth cannot say who this is while offline. */
  member: User | null;
  /** "Stay signed in". Without it nothing of the member's is written to the phone. */
  stay: boolean;
  /** The server, and not the member, ended the last sign-in. */
  expired: boolean;
  selectedStudentId: string | null;
}

const initialState: SessionState = {
  member: null,
  stay: false,
  expired: false,
  selectedStudentId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _,
      { payload }: PayloadAction<{ member: User; stay: boolean }>,
    ) => ({ ...initialState, ...payload }),
    signedOut: () => initialState,
    signInExpired: ({ stay }) => ({ ...initialState, stay, expired: true }),
    memberChanged(state, { payload }: PayloadAction<User>) {
      if (state.member?.id === payload.id) {
        state.member = payload;
      }
    },
    studentSelected(state, { payload }: PayloadAction<string>) {
      state.selectedStudentId = payload;
    },
  },
});

export const {
  signedIn,
  signedOut,
  signInExpired,
  memberChanged,
  studentSelected,
} = sessionSlice.actions;
