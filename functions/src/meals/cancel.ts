import type { User } from '../../../domain/auth/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { mayCancel, menuIdOf } from '../../../domain/meals/model';
import { readOwn } from '../branch/lookups';
import type { Handler } from '../common/context';
import { doc, read, readAll } from '../common/store';
import { cancelMeals, changeOrder, followUp } from './orders';

async function cancellable(orderId: string, caller: User) {
  const order = await read(doc('mealOrders', orderId));
  refuseUnless(
    order && caller.studentIds.includes(order.studentId),
    'notFound',
  );
  refuseUnless(mayCancel(caller, order), 'forbidden');
  return order;
}

export const abandonOrder: Handler<'abandonOrder'> = async (
  { orderId },
  context,
) => {
  await cancellable(orderId, context.caller);
  await followUp(
    await changeOrder(orderId, { kind: 'abandoned' }, context.now),
    context,
  );
};

export const cancelOwnMeals: Handler<'cancelOwnMeals'> = async (
  { orderId, dates },
  context,
) => {
  const { branchId } = await cancellable(orderId, context.caller);
  const menus = await readAll(
    dates.map(date => doc('mealMenus', menuIdOf(branchId, date))),
  );
  dates.forEach((date, index) =>
    refuseUnless(
      context.now < (menus[index]?.orderDeadline ?? 0),
      menus[index] ? 'deadlinePassed' : 'noMenu',
      { date },
    ),
  );
  await cancelMeals(
    orderId,
    dates,
    { cause: 'family', byName: context.caller.name },
    context,
  );
};

export const refundMeal: Handler<'refundMeal'> = async (
  { orderId, date, reason },
  context,
) => {
  await readOwn(context.caller, doc('mealOrders', orderId));
  await cancelMeals(
    orderId,
    [date],
    { cause: 'manager', byName: context.caller.name, reason },
    context,
  );
};
