import { compact, sortBy, sumBy } from 'es-toolkit';
import { calendarDateAt } from '../../../domain/common/calendar';
import type { MealOrder } from '../../../domain/meals/model';
import { inMajorUnits } from '../../../domain/meals/money';
import { branchOf } from '../branch/lookups';
import type { Handler } from '../common/context';
import { collection, list, readById } from '../common/store';
import { reportWords, workbook } from './workbook';

export const mealsReport: Handler<'mealsReport'> = async (
  { month, language },
  { caller },
) => {
  const word = reportWords(language);
  const { id: branchId, currency, timezone } = await branchOf(caller);
  const all = await list(
    collection('mealOrders')
      .where('branchId', '==', branchId)
      .where('month', '==', month),
  );
  const orders = sortBy(
    all.filter(({ chargedAmount }) => chargedAmount > 0),
    ['studentName', 'createdAt'],
  );
  const students = await readById(
    'students',
    orders.map(({ studentId }) => studentId),
  );
  const who = ({ studentId, studentName, paymentRef, id }: MealOrder) => {
    const student = students.get(studentId);
    return [
      studentName,
      student?.branchId === branchId ? student.badge : null,
      paymentRef ?? id,
    ];
  };
  const sums = (some: MealOrder[]) => {
    const paid = sumBy(some, order => order.chargedAmount);
    const refunded = sumBy(some, order => order.refundedAmount);
    const owed =
      sumBy(
        some.flatMap(order => order.refunds),
        refund => refund.amount,
      ) - refunded;
    return [paid, refunded, owed, paid - refunded - owed].map(amount =>
      inMajorUnits(amount, currency),
    );
  };
  const inCurrency = (key: string) => `${word(key)} (${currency})`;
  return workbook(`seatglow-meals-${month}`, [
    {
      name: word('orders'),
      headings: [
        ...['name', 'badge', 'reference', 'ordered'].map(word),
        ...['paid', 'refunded', 'owed', 'kept'].map(inCurrency),
      ],
      rows: [
        ...orders.map(order => [
          ...who(order),
          calendarDateAt(order.createdAt, timezone),
          ...sums([order]),
        ]),
        [word('total'), null, null, null, ...sums(orders)],
      ],
    },
    {
      name: word('meals'),
      headings: [
        ...['name', 'badge', 'reference', 'date', 'menu'].map(word),
        inCurrency('price'),
        word('status'),
        word('note'),
      ],
      rows: orders.flatMap(order =>
        order.lines.map(({ date, items, price, cancelled }) => [
          ...who(order),
          date,
          items,
          inMajorUnits(price, currency),
          word(order.heldDates.includes(date) ? 'paid' : 'cancelled'),
          compact([cancelled?.byName, cancelled?.reason]).join(': ') || null,
        ]),
      ),
    },
  ]);
};
