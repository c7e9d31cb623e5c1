import { createHmac } from 'node:crypto';
import type { PaymentGateway } from '../../functions/src/meals/payment-gateway';
import { deskClient } from './client';

export const signatureOf = (body: Buffer | string) =>
  createHmac('sha256', 'stand-in-secret').update(body).digest('hex');

/** The PaymentGateway adapter for the stand-in gateway. */
export function standInGateway(origin: string): PaymentGateway {
  const post = deskClient(`${origin}/gateway/api`);
  return {
    createCheckout: checkout => post('/create', checkout),
    verifyWebhook: async (rawBody, headers) =>
      headers['x-signature'] === signatureOf(rawBody)
        ? JSON.parse(rawBody.toString())
        : null,
    lookUp: orderId => post('/look-up', { orderId }),
    closeCheckout: orderId => post('/close', { orderId }),
    refund: refund => post('/refund', refund),
  };
}
