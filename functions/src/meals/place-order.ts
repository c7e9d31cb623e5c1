import { sortBy } from 'es-toolkit';
import { isEnrolledOn } from '../../../domain/branch/model';
import type { CheckedInput } from '../../../domain/calls';
import { monthOf } from '../../../domain/common/calendar';
import { Refusal, refuseUnless } from '../../../domain/common/refusal';
import {
  menuIdOf,
  PAYMENT_RETURN_URL,
  totalPrice,
  type MealOrder,
  type OrderLine,
} from '../../../domain/meals/model';
import { PAYMENT_WINDOW } from '../../../domain/meals/order-changes';
import { branchOf } from '../branch/lookups';
import type { Handler, MemberContext } from '../common/context';
import { logFailure } from '../common/failures';
import {
  collection,
  doc,
  list,
  newId,
  readAll,
  readExisting,
  transact,
} from '../common/store';
import { changeOrder, followUp } from './orders';
import { askGateway } from './payment-gateway';

const placeOrder = (
  { studentId, meals }: CheckedInput<'orderMeals'>,
  { caller, now }: MemberContext,
) =>
  transact(async tx => {
    const student = await readExisting(doc('students', studentId), tx);
    const { branchId } = student;
    const wanted = sortBy(meals, ['date']);
    const month = monthOf(wanted[0]!.date);
    const [{ currency }, menus, earlier] = await Promise.all([
      branchOf(student),
      readAll(
        wanted.map(({ date }) => doc('mealMenus', menuIdOf(branchId, date))),
        tx,
      ),
      list(
        collection('mealOrders')
          .where('studentId', '==', studentId)
          .where('month', '==', month)
          .where('status', 'in', ['pending', 'paid']),
        tx,
      ),
    ]);
    const lines = wanted.map(({ date, price }, index): OrderLine => {
      const menu = menus[index];
      const holder = earlier.find(({ heldDates }) => heldDates.includes(date));
      refuseUnless(isEnrolledOn(student, date), 'notEnrolledThen', { date });
      refuseUnless(menu, 'noMenu', { date });
      refuseUnless(
        !holder,
        holder?.status === 'paid' ? 'alreadyOrdered' : 'paymentUnderWay',
        { date },
      );
      refuseUnless(now < menu.orderDeadline, 'deadlinePassed', { date });
      refuseUnless(price === menu.price, 'priceChanged', { date });
      return { date, items: menu.items, price: menu.price, cancelled: null };
    });
    const order: MealOrder = {
      id: newId(),
      studentId,
      studentName: student.name,
      branchId,
      payerId: caller.id,
      month,
      menuIds: menus.map(menu => menu!.id),
      lines,
      heldDates: lines.map(({ date }) => date),
      amount: totalPrice(lines),
      currency,
      status: 'pending',
      paymentRef: null,
      checkoutUrl: null,
      checkout: 'open',
      lapse: 'expired',
      chargedAmount: 0,
      refunds: [],
      refundedAmount: 0,
      createdAt: now,
      expiresAt: now + PAYMENT_WINDOW,
      dueAt: now + PAYMENT_WINDOW,
    };
    tx.create(doc('mealOrders', order.id), order);
    return order;
  });

export const orderMeals: Handler<'orderMeals'> = async (input, context) => {
  const {
    caller,
    now,
    providers: { gateway },
  } = context;
  refuseUnless(caller.studentIds.includes(input.studentId), 'notFound');
  refuseUnless(gateway, 'paymentsNotSetUp');
  const { id: orderId, amount, currency } = await placeOrder(input, context);
  const checkout = await askGateway({ gateway }, () =>
    gateway.createCheckout({
      orderId,
      amount,
      currency,
      returnUrl: PAYMENT_RETURN_URL,
    }),
  ).catch(async error => {
    logFailure('Opening a checkout', error, orderId);
    await followUp(
      await changeOrder(orderId, { kind: 'abandoned' }, now),
      context,
    );
    throw new Refusal('gatewayDown');
  });
  await followUp(
    await changeOrder(orderId, { kind: 'checkoutOpened', ...checkout }, now),
    context,
  );
  return { orderId, checkoutUrl: checkout.checkoutUrl };
};
