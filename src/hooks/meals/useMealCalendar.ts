import { xor } from 'es-toolkit';
import { useState } from 'react';
import { isEnrolledOn } from '../../../domain/branch/model';
import type { IsoDate, IsoMonth } from '../../../domain/common/calendar';
import type { MealMenu } from '../../../domain/meals/model';
import { holdingOrdersFeed, menusFeed } from '../../services';
import { useStudent } from '../branch/useScope';
import { useNow } from '../common/useClock';
import { together } from '../data/together';
import { useLive } from '../data/useLive';

/** A month of menus as a family orders from it. */
export function useMealCalendar(month: IsoMonth) {
  const student = useStudent();
  const menus = useLive(menusFeed(student.branchId, month));
  const orders = useLive(holdingOrdersFeed(student.id, month));
  const now = useNow(
    at => menus.data?.filter(menu => at < menu.orderDeadline).length,
  );
  const [picked, setPicked] = useState<IsoDate[]>([]);
  const orderOn = (date: IsoDate) =>
    orders.data?.find(({ heldDates }) => heldDates.includes(date));
  const open = (menus.data ?? []).filter(
    ({ date, orderDeadline }) =>
      now < orderDeadline && !orderOn(date) && isEnrolledOn(student, date),
  );
  const unpaid = picked.filter(date => orderOn(date)?.status !== 'paid');
  if (unpaid.length < picked.length) {
    setPicked(unpaid);
  }
  return {
    ...together([menus, orders], () => menus.data!),
    orderOn,
    open,
    // A date stays picked while an order holds it, so after a failed payment it is there for another try.
    selected: open.filter(({ date }) => picked.includes(date)),
    toggle: (date: IsoDate) => setPicked(xor(picked, [date])),
    select: (chosen: MealMenu[]) => setPicked(chosen.map(({ date }) => date)),
  };
}
