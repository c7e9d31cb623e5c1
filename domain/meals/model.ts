import { groupBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { User } from '../auth/model';
import type { IsoDate, IsoMonth } from '../common/calendar';
import { line } from '../common/fields';

export interface MealMenu {
  id: string;
  branchId: string;
  date: IsoDate;
  items: string;
  /** In the minor units of the branch's currency, like every amount. */
  price: number;
  orderDeadline: number;
}

export const menuIdOf = (branchId: string, date: IsoDate) =>
  `${branchId}_${date}`;

export interface Cancellation {
  cause: 'family' | 'manager' | 'withdrawn' | 'left';
  byName: string | null;
  reason: string | null;
  at: number;
}

/** A meal with the text and price that it was bought at. */
export interface OrderLine extends Pick<MealMenu, 'date' | 'items' | 'price'> {
  cancelled: Cancellation | null;
}

export interface Refund {
  /** The gateway returns the money once for each id. */
  id: string;
  amount: number;
  /** Null while it is owed. */
  refundedAt: number | null;
}

export type OrderStatus =
  'pending' | 'paid' | 'failed' | 'cancelled' | 'refunded';

export interface MealOrder {
  id: string;
  studentId: string;
  studentName: string;
  branchId: string;
  payerId: string;
  /** All of an order's meals are in one month. */
  month: IsoMonth;
  menuIds: string[];
  lines: OrderLine[];
  /** The dates that it holds for the student. */
  heldDates: IsoDate[];
  amount: number;
  currency: string;
  status: OrderStatus;
  paymentRef: string | null;
  checkoutUrl: string | null;
  /** `unconfirmed`: the gateway has the money, and its webhook has not come. */
  checkout: 'open' | 'unconfirmed' | 'over';
  /** Why it ends, if it ends unpaid. */
  lapse: 'expired' | 'failed' | 'cancelled' | 'mealGone';
  /** What the gateway has taken. */
  chargedAmount: number;
  refunds: Refund[];
  refundedAmount: number;
  createdAt: number;
  expiresAt: number;
  /** When the server next has something to ask of the gateway. */
  dueAt: number | null;
}

/** What a verified webhook says. */
export const gatewayEvent = z.object({
  /** The same for each delivery of one event. */
  id: line(200),
  type: z.enum(['paid', 'failed', 'cancelled', 'refunded']),
  orderId: line(200),
  amount: z.int().min(0),
  currency: line(3),
  /** Null for a refund that was made in the vendor's own console. */
  refundId: line(200).nullable(),
});

export type GatewayEvent = z.output<typeof gatewayEvent>;

export interface PaymentEvent extends GatewayEvent {
  outcome: 'applied' | 'ignored' | 'unknownOrder';
  receivedAt: number;
}

/** The link that the payment window ends at. It says nothing that the app believes. */
export const PAYMENT_RETURN_URL = 'seatglow://payment-return';

/** Count × unit price, for each price. */
export const priceGroups = (meals: { price: number }[]) =>
  Object.values(groupBy(meals, meal => meal.price)).map(same => ({
    count: same.length,
    price: same[0]!.price,
  }));

export const totalPrice = (meals: { price: number }[]) =>
  sumBy(meals, meal => meal.price);

/** The payer, or a linked parent. */
export const mayCancel = (member: User, order: MealOrder) =>
  member.studentIds.includes(order.studentId) &&
  (member.role === 'parent' || member.id === order.payerId);

export const mainDish = (items: string) => items.split(/[,\n]/)[0]!;

export const sideDishes = (items: string) =>
  items.slice(mainDish(items).length + 1).trim();
