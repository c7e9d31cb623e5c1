import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { pickBy } from 'es-toolkit';
import type { Message } from '../../../domain/chat/model';
import type { Reason } from '../../../domain/common/refusal';
import type { Attachment, FileFacts } from '../../../domain/media/attachments';
import { signedIn, signedOut } from './session';

export interface QueuedMessage extends Pick<
  Message,
  'id' | 'roomId' | 'sideId' | 'text'
> {
  /** Its kept copy has the message's id. */
  file: FileFacts | null;
  /** The file, once the store has it. */
  attachment: Attachment | null;
  queuedAt: number;
  /** Why it was refused for good. */
  failed: Reason | null;
}

interface OutboxState {
  ownerId: string | null;
  messages: QueuedMessage[];
  /** By room. */
  drafts: Record<string, string>;
}

const initialState: OutboxState = { ownerId: null, messages: [], drafts: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued(
      state,
      { payload }: PayloadAction<{ ownerId: string; message: QueuedMessage }>,
    ) {
      if (payload.ownerId === state.ownerId) {
        state.messages.push(payload.message);
      }
    },
    queuedMessageChanged(
      state,
      { payload }: PayloadAction<Partial<QueuedMessage> & { id: string }>,
    ) {
      state.messages = state.messages.map(message =>
        message.id === payload.id ? { ...message, ...payload } : message,
      );
    },
    messageDequeued(state, { payload }: PayloadAction<string>) {
      state.messages = state.messages.filter(({ id }) => id !== payload);
    },
    draftChanged(
      state,
      {
        payload: { roomId, text },
      }: PayloadAction<{ roomId: string; text: string }>,
    ) {
      state.drafts = pickBy(
        { ...state.drafts, [roomId]: text },
        Boolean,
      ) as OutboxState['drafts'];
    },
  },
  // An expired sign-in leaves the outbox alone, for when its owner comes back.
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload: { member } }) => ({
        ...(state.ownerId === member.id ? state : initialState),
        ownerId: member.id,
      })),
});

export const {
  messageQueued,
  queuedMessageChanged,
  messageDequeued,
  draftChanged,
} = outboxSlice.actions;
