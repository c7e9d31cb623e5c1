import { difference } from 'es-toolkit';
import type { IsoDate } from '../../../domain/common/calendar';
import type { MealOrder } from '../../../domain/meals/model';
import { moneyText } from '../../../domain/meals/money';
import { parentIdsOf } from '../branch/lookups';
import type { Trigger } from '../common/trigger';
import { notify } from '../push/notify';

const withdrawnDates = (order: MealOrder) =>
  order.chargedAmount === 0
    ? []
    : order.lines
        .filter(({ cancelled }) => cancelled && cancelled.cause !== 'family')
        .map(({ date }) => date);

/** Tells the student's family, the payer among them, what became of their money. */
export const pushOrderChange: Trigger<'mealOrders'> = async (
  { before, after: order },
  { providers },
) => {
  if (!before || !order) {
    return;
  }
  const { id, status, studentId, refundedAmount } = order;
  const tell = async (
    news: 'paid' | 'failed' | 'cancelled' | 'refund' | 'withdrawn',
    amount: number,
    dates: IsoDate[] = [],
  ) =>
    notify(
      [studentId, ...(await parentIdsOf(studentId))],
      {
        cause: [id, news, refundedAmount, ...dates],
        category: 'payments',
        target: { screen: 'MealOrder', id },
        text: ({ t, date, language }) => ({
          title: order.studentName,
          body: t(`order.${news}`, {
            amount: moneyText(amount, order.currency, language),
            dates: dates.map(date).join(', '),
          }),
        }),
      },
      providers,
    );

  const withdrawn = difference(withdrawnDates(order), withdrawnDates(before));
  if (
    status !== before.status &&
    status !== 'refunded' &&
    status !== 'pending'
  ) {
    await tell(status, order.amount);
  }
  if (withdrawn.length > 0) {
    await tell('withdrawn', 0, withdrawn);
  }
  if (refundedAmount > before.refundedAmount) {
    await tell('refund', refundedAmount - before.refundedAmount);
  }
};
