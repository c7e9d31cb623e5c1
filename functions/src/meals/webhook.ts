import { isEqual, omit } from 'es-toolkit';
import { documentId } from '../../../domain/common/fields';
import { gatewayEvent } from '../../../domain/meals/model';
import { changedOrder } from '../../../domain/meals/order-changes';
import type { Endpoint } from '../common/http';
import { idFrom } from '../common/ids';
import { doc, readAll, transact } from '../common/store';
import { firstFault } from '../common/validation';
import { followUp } from './orders';

/** Takes the gateway's webhooks. Each verified event is recorded, and applied once. */
export const answerGateway: Endpoint = async (
  { rawBody, headers },
  context,
) => {
  const { now, providers } = context;
  const verified = await providers.gateway?.verifyWebhook(
    rawBody ?? Buffer.of(),
    headers,
  );
  if (!verified) {
    return {
      status: 401,
      body: { error: "The signature is not the gateway's." },
    };
  }
  const { data: event, error } = gatewayEvent.safeParse(verified);
  if (error) {
    return { status: 400, body: firstFault(error) };
  }
  const order = await transact(async tx => {
    const record = doc('paymentEvents', idFrom(event.id));
    const [seen, before] = await readAll(
      [
        record,
        doc('mealOrders', documentId.catch('unknown').parse(event.orderId)),
      ],
      tx,
    );
    if (seen) {
      return before;
    }
    const after =
      before && changedOrder(before, { kind: 'webhook', event }, now);
    const changed =
      after && !isEqual(omit(after, ['dueAt']), omit(before, ['dueAt']));
    if (changed) {
      tx.set(doc('mealOrders', after.id), after);
    }
    tx.create(record, {
      ...event,
      outcome: changed ? 'applied' : after ? 'ignored' : 'unknownOrder',
      receivedAt: now,
    });
    return after;
  });
  if (order) {
    await followUp(order, context);
  }
  return { status: 200, body: {} };
};
