import { xor } from 'es-toolkit';
import { isEnrolledOn } from '../../../domain/branch/model';
import {
  monthOf,
  type IsoDate,
  type IsoMonth,
} from '../../../domain/common/calendar';
import type { MealMenu } from '../../../domain/meals/model';
import { holdingOrdersFeed, menusFeed } from '../../services';
import { useStudent } from '../branch/useScope';
import { useNow } from '../common/useClock';
import { together } from '../data/together';
import { useLive } from '../data/useLive';

/** A month of menus as a family orders from it. `picked` may hold other months' dates too. */
export function useMealCalendar(
  month: IsoMonth,
  picked: IsoDate[],
  onPick: (dates: IsoDate[]) => void,
) {
  const student = useStudent();
  const menus = useLive(menusFeed(student.branchId, month));
  const orders = useLive(holdingOrdersFeed(student.id, month));
  const now = useNow(
    at => menus.data?.filter(menu => at < menu.orderDeadline).length,
  );
  const orderOn = (date: IsoDate) =>
    orders.data?.find(({ heldDates }) => heldDates.includes(date));
  const open = (menus.data ?? []).filter(
    ({ date, orderDeadline }) =>
      now < orderDeadline && !orderOn(date) && isEnrolledOn(student, date),
  );
  return {
    ...together([menus, orders], () => menus.data!),
    orderOn,
    open,
    selected: open.filter(({ date }) => picked.includes(date)),
    toggle: (date: IsoDate) => onPick(xor(picked, [date])),
    select: (chosen: MealMenu[]) =>
      onPick([
        ...picked.filter(date => monthOf(date) !== month),
        ...chosen.map(({ date }) => date),
      ]),
  };
}
