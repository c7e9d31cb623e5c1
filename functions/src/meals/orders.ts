import type { IsoDate } from '../../../domain/common/calendar';
import type { Cancellation, MealOrder } from '../../../domain/meals/model';
import {
  changedOrder,
  needsClosing,
  type OrderChange,
} from '../../../domain/meals/order-changes';
import type { Context, Providers } from '../common/context';
import { eachDespiteFailures } from '../common/each';
import { logFailure } from '../common/failures';
import { doc, listDue, readExisting, transact } from '../common/store';
import { askGateway } from './payment-gateway';

export const changeOrder = (
  orderId: string,
  change: OrderChange,
  now: number,
) =>
  transact(async tx => {
    const ref = doc('mealOrders', orderId);
    const order = changedOrder(await readExisting(ref, tx), change, now);
    tx.set(ref, order);
    return order;
  });

async function closeAndLookUp(orderId: string, providers: Providers) {
  try {
    return await askGateway(providers, async gateway => {
      await gateway.closeCheckout(orderId);
      return (await gateway.lookUp(orderId)).chargedAmount;
    });
  } catch (error) {
    logFailure('Closing a checkout', error, orderId);
    return null;
  }
}

/** Asks of the gateway whatever an order needs now. What the gateway fails at stays due, for the job. */
export async function followUp(order: MealOrder, { now, providers }: Context) {
  const orderId = order.id;
  const { refunds } = needsClosing(order, now)
    ? await changeOrder(
        orderId,
        {
          kind: 'checkoutClosed',
          chargedAmount: await closeAndLookUp(orderId, providers),
        },
        now,
      )
    : order;
  for (const { id: refundId, amount } of refunds.filter(
    ({ refundedAt }) => refundedAt === null,
  )) {
    try {
      await askGateway(providers, gateway =>
        gateway.refund({ orderId, refundId, amount }),
      );
      await changeOrder(orderId, { kind: 'refunded', refundId, amount }, now);
    } catch (error) {
      logFailure('Refunding', error, refundId);
    }
  }
}

export const cancelMeals = async (
  orderId: string,
  dates: IsoDate[],
  why: Pick<Cancellation, 'cause'> & Partial<Cancellation>,
  context: Context,
) =>
  followUp(
    await changeOrder(
      orderId,
      {
        kind: 'mealsCancelled',
        dates,
        cancellation: { byName: null, reason: null, at: context.now, ...why },
      },
      context.now,
    ),
    context,
  );

/** Expires unpaid orders, and makes the refunds that are still owed. */
export async function settleOrders(context: Context) {
  await eachDespiteFailures(
    'Settling an order',
    await listDue('mealOrders', context.now),
    order => followUp(order, context),
  );
}
