import { intersection, pick, sumBy, unionBy } from 'es-toolkit';
import { MINUTE, type IsoDate } from '../common/calendar';
import {
  totalPrice,
  type Cancellation,
  type GatewayEvent,
  type MealOrder,
  type OrderStatus,
  type Refund,
} from './model';

/** How long a payer has to pay, and then how long a late webhook has to come. */
export const PAYMENT_WINDOW = 30 * MINUTE;

export type OrderChange =
  | { kind: 'checkoutOpened'; paymentRef: string; checkoutUrl: string }
  | { kind: 'webhook'; event: GatewayEvent }
  /** The checkout has been closed, and had taken this much; null if the gateway could not be reached. */
  | { kind: 'checkoutClosed'; chargedAmount: number | null }
  | { kind: 'abandoned' }
  | { kind: 'mealsCancelled'; dates: IsoDate[]; cancellation: Cancellation }
  | { kind: 'refunded'; refundId: string; amount: number };

const unlessEnded = ({ status }: MealOrder, next: OrderStatus) =>
  status === 'pending' ? next : status;

/** Brings an unpaid order's end forward. It ends once its checkout is closed and found empty. */
const lapsing = (order: MealOrder, lapse: MealOrder['lapse'], now: number) =>
  order.status === 'pending' && order.checkout === 'open'
    ? { lapse, expiresAt: Math.min(now, order.expiresAt) }
    : {};

function afterWebhook(
  order: MealOrder,
  { id, type, amount, currency, refundId }: GatewayEvent,
  now: number,
): Partial<MealOrder> {
  if (type === 'refunded') {
    return effectOf(
      order,
      { kind: type, refundId: refundId ?? id, amount },
      now,
    );
  }
  if (type !== 'paid') {
    return lapsing(order, type, now);
  }
  return amount === order.amount && currency === order.currency
    ? {
        status: unlessEnded(order, 'paid'),
        chargedAmount: amount,
        checkout: 'over',
      }
    : {};
}

function afterClosing(
  order: MealOrder,
  chargedAmount: number | null,
  now: number,
): Partial<MealOrder> {
  if (!needsClosing(order, now)) {
    return {};
  }
  if (
    chargedAmount &&
    order.status === 'pending' &&
    order.checkout === 'open'
  ) {
    return { checkout: 'unconfirmed', expiresAt: now + PAYMENT_WINDOW };
  }
  return {
    status: unlessEnded(
      order,
      order.lapse === 'failed' ? 'failed' : 'cancelled',
    ),
    ...(chargedAmount !== null && { chargedAmount, checkout: 'over' }),
  };
}

function effectOf(
  order: MealOrder,
  change: OrderChange,
  now: number,
): Partial<MealOrder> {
  switch (change.kind) {
    case 'checkoutOpened':
      // An order that was cancelled meanwhile now has a checkout to close.
      return {
        ...pick(change, ['paymentRef', 'checkoutUrl']),
        ...(order.status === 'cancelled' && { checkout: 'open' }),
      };
    case 'webhook':
      return afterWebhook(order, change.event, now);
    case 'checkoutClosed':
      return afterClosing(order, change.chargedAmount, now);
    case 'abandoned':
      return lapsing(order, 'cancelled', now);
    case 'mealsCancelled': {
      const dates = intersection(change.dates, order.heldDates);
      return dates.length === 0
        ? {}
        : {
            ...lapsing(order, 'mealGone', now),
            lines: order.lines.map(line =>
              dates.includes(line.date)
                ? { ...line, cancelled: change.cancellation }
                : line,
            ),
          };
    }
    case 'refunded': {
      const made = {
        id: change.refundId,
        amount: change.amount,
        refundedAt: now,
      };
      return {
        refunds: unionBy(order.refunds, [made], ({ id }) => id).map(refund =>
          refund.id === made.id
            ? { ...refund, refundedAt: refund.refundedAt ?? now }
            : refund,
        ),
      };
    }
  }
}

export const needsClosing = (order: MealOrder, now: number) =>
  order.checkout !== 'over' &&
  (order.status !== 'pending' || now >= order.expiresAt);

const totalOf = (refunds: Refund[]) => sumBy(refunds, ({ amount }) => amount);
const isMade = ({ refundedAt }: Refund) => refundedAt !== null;

/** The refunds that return what is due. One made in the vendor's console takes the place of those still owed. */
function refundsCovering(due: number, { id, refunds }: MealOrder): Refund[] {
  const made = refunds.filter(isMade);
  const standing = totalOf(refunds) > due ? made : refunds;
  const amount = due - totalOf(standing);
  // The list shrinks only when more has been returned, so no id comes twice.
  const nextId = `${id}-${standing.length + 1}-${totalOf(made)}`;
  return amount > 0
    ? [...standing, { id: nextId, amount, refundedAt: null }]
    : standing;
}

/** Whatever was charged beyond the meals that are kept is owed back. This is the only source of refunds. */
function balanced(order: MealOrder, now: number): MealOrder {
  const { status, chargedAmount } = order;
  const kept =
    status === 'pending' || status === 'paid'
      ? order.lines.filter(line => !line.cancelled)
      : [];
  const refunds = refundsCovering(chargedAmount - totalPrice(kept), order);
  const refundedAmount = totalOf(refunds.filter(isMade));
  const allReturned = chargedAmount > 0 && refundedAmount >= chargedAmount;
  const unfinished = order.checkout !== 'over' || !refunds.every(isMade);
  return {
    ...order,
    refunds,
    refundedAmount,
    heldDates: allReturned ? [] : kept.map(({ date }) => date),
    status: allReturned ? 'refunded' : status,
    dueAt: status === 'pending' ? order.expiresAt : unfinished ? now : null,
  };
}

/** Every change to an order. Only a webhook leads to `paid`, and a change made twice counts once. */
export const changedOrder = (
  order: MealOrder,
  change: OrderChange,
  now: number,
) => balanced({ ...order, ...effectOf(order, change, now) }, now);
