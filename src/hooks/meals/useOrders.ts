import { intersection } from 'es-toolkit';
import { mayCancel, type MealOrder } from '../../../domain/meals/model';
import { useDevice } from '../../device';
import {
  menusFeed,
  orderFeed,
  ordersFeed,
  pendingOrdersFeed,
} from '../../services';
import { useMember } from '../auth/useSession';
import { useStudent } from '../branch/useScope';
import { useAction } from '../common/useAction';
import { useNow } from '../common/useClock';
import { useLive } from '../data/useLive';
import { usePaged } from '../data/usePaged';

export function useOrders() {
  const { id } = useStudent();
  return usePaged(limit => ordersFeed(id, limit));
}

export const useOrder = (id: string) => useLive(orderFeed(id));

/** The family's payments under way. This is how an app killed while paying finds its order again. */
export const usePendingOrders = () =>
  useLive(pendingOrdersFeed(useMember().studentIds)).data ?? [];

export const usePaymentWindow = () => useAction(useDevice().openPaymentWindow);

/** The dates of an order that the member can still cancel. */
export function useCancellableDates(order: MealOrder) {
  const member = useMember();
  const allowed =
    order.status === 'paid' &&
    mayCancel(member, order) &&
    member.branchIds.includes(order.branchId);
  const { data: menus = [] } = useLive(
    allowed ? menusFeed(order.branchId, order.month) : null,
  );
  const at = (now: number) =>
    intersection(
      order.heldDates,
      menus.filter(menu => now < menu.orderDeadline).map(({ date }) => date),
    );
  return at(useNow(at));
}
