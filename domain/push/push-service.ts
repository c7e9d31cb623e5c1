import type { PushCategory, PushMessage, PushPayload } from './model';

/** Carries data messages from the server to installations. The app shows them itself. */
export interface PushService {
  /** Ties the token to this installation. */
  register(token: string): Promise<void>;
  /** Also hears messages while the app is in the background or closed. Gives a function that stops it. */
  onMessage(handler: (message: PushMessage) => Promise<void>): () => void;
  /** Rejects when it is worth trying again. */
  send(
    userId: string,
    category: PushCategory,
    payload: PushPayload,
  ): Promise<'sent' | 'unknownToken'>;
}

export type PushReceiver = Pick<PushService, 'register' | 'onMessage'>;
export type PushSender = Pick<PushService, 'send'>;
