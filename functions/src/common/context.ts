import type { User } from '../../../domain/auth/model';
import type {
  CallName,
  CallOutput,
  Calls,
  CheckedInput,
} from '../../../domain/calls';
import type { PushSender } from '../../../domain/push/push-service';
import type { MailService, SmsService } from '../auth/messengers';
import type { PaymentGateway } from '../meals/payment-gateway';
import type { MediaEraser } from '../media/media-eraser';

/** What an entry hands in. A provider that is left out is simply absent. */
export interface Providers {
  /** Firebase Auth's REST interface, which checks passwords. */
  identity: { origin: string; apiKey(): string };
  mail?: MailService;
  sms?: SmsService;
  gateway?: PaymentGateway;
  push?: PushSender;
  media?: MediaEraser;
}

export interface Context {
  now: number;
  providers: Providers;
}

export interface GuestContext extends Context {
  /** The caller's network address. */
  address: string;
}

export interface MemberContext extends GuestContext {
  caller: User;
}

export type Handler<N extends CallName> = (
  input: CheckedInput<N>,
  context: Calls[N]['who'] extends 'anyone' ? GuestContext : MemberContext,
) => Promise<CallOutput<N>>;
