import { pick } from 'es-toolkit';
import {
  monthRange,
  type IsoDate,
  type IsoMonth,
} from '../../../domain/common/calendar';
import {
  docFeed,
  joinedFeeds,
  listFeed,
  mapFeed,
} from '../firebase/feed-service';

export function menusFeed(branchId: string, month: IsoMonth) {
  const { from, to } = monthRange(month);
  return listFeed('mealMenus', {
    where: [
      ['branchId', '==', branchId],
      ['date', '>=', from],
      ['date', '<=', to],
    ],
  });
}

/** A date's menu, or else the last one before it. */
export const latestMenuFeed = (branchId: string, date: IsoDate) =>
  listFeed('mealMenus', {
    where: [
      ['branchId', '==', branchId],
      ['date', '<=', date],
    ],
    orderBy: [['date', 'desc']],
    limit: 1,
  });

export const holdingOrdersFeed = (studentId: string, month: IsoMonth) =>
  listFeed('mealOrders', {
    where: [
      ['studentId', '==', studentId],
      ['month', '==', month],
      ['status', 'in', ['pending', 'paid']],
    ],
  });

export const pendingOrdersFeed = (studentIds: string[]) =>
  joinedFeeds(
    studentIds.map(id =>
      listFeed('mealOrders', {
        where: [
          ['studentId', '==', id],
          ['status', '==', 'pending'],
        ],
      }),
    ),
  );

export const ordersFeed = (studentId: string, limit: number) =>
  listFeed('mealOrders', {
    where: [['studentId', '==', studentId]],
    orderBy: [['createdAt', 'desc']],
    limit,
  });

export const orderFeed = (id: string) => docFeed('mealOrders', id);

/** Who eats on which dates of a month. */
export const dinersFeed = (branchId: string, month: IsoMonth) =>
  mapFeed(
    listFeed('mealOrders', {
      where: [
        ['branchId', '==', branchId],
        ['month', '==', month],
        ['status', 'in', ['pending', 'paid']],
      ],
    }),
    'diners',
    orders =>
      orders.map(order =>
        pick(order, ['id', 'studentId', 'studentName', 'status', 'heldDates']),
      ),
  );
