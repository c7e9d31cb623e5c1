import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';

/** How far each queued file's upload has come, in percent. It is not saved. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {} as Record<string, number>,
  reducers: {
    uploadProgressed: (
      state,
      {
        payload: { id, percent },
      }: PayloadAction<{ id: string; percent: number }>,
    ) => ({ ...state, [id]: percent }),
    uploadEnded: (state, { payload }: PayloadAction<string>) =>
      omit(state, [payload]),
  },
});

export const { uploadProgressed, uploadEnded } = uploadsSlice.actions;
