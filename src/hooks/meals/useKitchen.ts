import type { IsoDate, IsoMonth } from '../../../domain/common/calendar';
import type { OrderStatus } from '../../../domain/meals/model';
import { dinersFeed, menusFeed } from '../../services';
import { useBranch } from '../branch/useScope';
import { together } from '../data/together';
import { useLive } from '../data/useLive';

/** A month's menus for teachers, with who eats on each date. */
export function useKitchen(month: IsoMonth) {
  const branchId = useBranch().id;
  const menus = useLive(menusFeed(branchId, month));
  const orders = useLive(dinersFeed(branchId, month));
  return {
    ...together([menus, orders], () => menus.data!),
    ordersOn: (date: IsoDate, status: OrderStatus) =>
      (orders.data ?? []).filter(
        order => order.status === status && order.heldDates.includes(date),
      ),
  };
}
