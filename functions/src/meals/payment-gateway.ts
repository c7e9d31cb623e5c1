import { withTimeout } from 'es-toolkit';
import type { IncomingHttpHeaders } from 'node:http';
import { SECOND } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import type { GatewayEvent } from '../../../domain/meals/model';

/** A payment vendor. It knows a payment by our order's id, and every amount is in minor units. */
export interface PaymentGateway {
  createCheckout(checkout: {
    orderId: string;
    amount: number;
    currency: string;
    returnUrl: string;
  }): Promise<{ paymentRef: string; checkoutUrl: string }>;
  /** Null for a webhook that the vendor did not sign. */
  verifyWebhook(
    rawBody: Buffer,
    headers: IncomingHttpHeaders,
  ): Promise<GatewayEvent | null>;
  /** Both are 0 for an order that it does not know. The contract test checks refunds by `refundedAmount`. */
  lookUp(
    orderId: string,
  ): Promise<{ chargedAmount: number; refundedAmount: number }>;
  /** Afterwards the checkout takes no money. Also resolves for one that is paid, closed or unknown. */
  closeCheckout(orderId: string): Promise<void>;
  /** Resolves once the refund is made. The same `refundId` again returns nothing more. */
  refund(refund: {
    orderId: string;
    refundId: string;
    amount: number;
  }): Promise<void>;
}

const PATIENCE = 15 * SECOND;

/** A gateway that hangs counts as one that is down. */
export async function askGateway<T>(
  { gateway }: { gateway?: PaymentGateway },
  ask: (gateway: PaymentGateway) => Promise<T>,
) {
  refuseUnless(gateway, 'paymentsNotSetUp');
  const answered = new AbortController();
  return withTimeout(() => ask(gateway), PATIENCE, {
    signal: answered.signal,
  }).finally(() => answered.abort());
}
