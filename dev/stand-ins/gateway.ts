import { retry, sum } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { SECOND } from '../../domain/common/calendar';
import { refuseUnless } from '../../domain/common/refusal';
import type { GatewayEvent } from '../../domain/meals/model';
import type { PaymentGateway } from '../../functions/src/meals/payment-gateway';
import { functionUrl } from '../addresses';
import { signatureOf } from './gateway-adapter';

export type Checkout = Parameters<PaymentGateway['createCheckout']>[0];

interface Payment extends Checkout {
  open: boolean;
  chargedAmount: number;
  refunds: Map<string, number>;
}

const OUTCOMES = {
  approve: 'paid',
  decline: 'failed',
  cancel: 'cancelled',
} as const;

export function signedWebhook(event: GatewayEvent) {
  const body = JSON.stringify(event);
  return {
    body,
    headers: {
      'content-type': 'application/json',
      'x-signature': signatureOf(body),
    },
  };
}

/** Like a real gateway, it tries again until the webhook is taken. */
const postWebhook = (event: GatewayEvent) =>
  retry(
    async () => {
      const { ok } = await fetch(functionUrl('paymentWebhook'), {
        method: 'POST',
        ...signedWebhook(event),
      });
      refuseUnless(ok, 'offline');
    },
    { retries: 5, delay: 2 * SECOND },
  ).catch(console.error);

/** A payment vendor's books. Tests replace `emit` to make its webhooks late, repeated, reordered or silent. */
export function createGateway() {
  const payments = new Map<string, Payment>();
  const report = (
    type: GatewayEvent['type'],
    { orderId, amount, currency }: Checkout,
    refundId: string | null = null,
  ) =>
    gateway.emit({
      id: randomUUID(),
      type,
      orderId,
      amount,
      currency,
      refundId,
    });

  const gateway = {
    payments,
    emit: postWebhook as (event: GatewayEvent) => unknown,
    create(checkout: Checkout) {
      payments.set(
        checkout.orderId,
        payments.get(checkout.orderId) ?? {
          ...checkout,
          open: true,
          chargedAmount: 0,
          refunds: new Map(),
        },
      );
    },
    /** What the payer does on the hosted page. After a decline they may try another card. */
    decide(orderId: string, choice: keyof typeof OUTCOMES) {
      const payment = payments.get(orderId);
      if (payment?.open) {
        payment.open = choice === 'decline';
        payment.chargedAmount = choice === 'approve' ? payment.amount : 0;
        report(OUTCOMES[choice], payment);
      }
    },
    close(orderId: string) {
      Object.assign(payments.get(orderId) ?? {}, { open: false });
    },
    lookUp(orderId: string) {
      const payment = payments.get(orderId);
      return {
        chargedAmount: payment?.chargedAmount ?? 0,
        refundedAmount: sum([...(payment?.refunds.values() ?? [])]),
      };
    },
    /** False for more than it holds. */
    refund({
      orderId,
      refundId,
      amount,
    }: Parameters<PaymentGateway['refund']>[0]) {
      const payment = payments.get(orderId);
      const { chargedAmount, refundedAmount } = gateway.lookUp(orderId);
      if (
        payment &&
        !payment.refunds.has(refundId) &&
        amount <= chargedAmount - refundedAmount
      ) {
        payment.refunds.set(refundId, amount);
        report('refunded', { ...payment, amount }, refundId);
      }
      return payment?.refunds.has(refundId) ?? false;
    },
  };
  return gateway;
}
