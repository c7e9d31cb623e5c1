import { calls } from '../../../domain/calls';
import {
  addDays,
  calendarDateAt,
  clockTimeAt,
  DAY,
  type IsoDate,
} from '../../../domain/common/calendar';
import type { MealMenu } from '../../../domain/meals/model';
import { inMajorUnits, typedPrice } from '../../../domain/meals/money';
import { call, latestMenuFeed } from '../../services';
import { useBranch } from '../branch/useScope';
import { useSubmitForm } from '../common/useSubmitForm';
import { useLive } from '../data/useLive';

export const useLatestMenu = (date: IsoDate) =>
  useLive(latestMenuFeed(useBranch().id, date), { keep: false });

/** The form for a date's menu. A new one takes its price, and how long before the meal ordering ends, from `model`. */
export function useMenuForm(
  date: IsoDate,
  model: MealMenu | undefined,
  onSaved: () => void,
) {
  const { currency, timezone } = useBranch();
  const deadlineDate = model && calendarDateAt(model.orderDeadline, timezone);
  return useSubmitForm(
    calls.saveMenu.input
      .omit({ date: true })
      .extend({ price: typedPrice(currency) }),
    {
      items: model?.date === date ? model.items : '',
      price: model ? String(inMajorUnits(model.price, currency)) : '',
      deadlineDate: addDays(
        date,
        model ? (Date.parse(deadlineDate!) - Date.parse(model.date)) / DAY : -1,
      ),
      deadlineTime: model
        ? clockTimeAt(model.orderDeadline, timezone)
        : '18:00',
    },
    menu => call('saveMenu', { ...menu, date }),
    onSaved,
  );
}
