import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import {
  addMonths,
  type IsoDate,
  type IsoMonth,
} from '../../../domain/common/calendar';
import { mainDish } from '../../../domain/meals/model';
import {
  DayTile,
  EmptyState,
  LinkButton,
  Loaded,
  MonthGrid,
  Page,
  Stepper,
} from '../../components';
import {
  useBranch,
  useCall,
  useMealCalendar,
  useOfflineBanner,
  usePaymentWindow,
  useToday,
} from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { ChildSwitcher } from '../home/ChildSwitcher';
import { MenuCard } from './MenuCard';
import { PayBar } from './PayBar';
import { PendingOrders } from './PendingOrders';
import { ORDER_TONE } from './tones';

interface MealMonthProps {
  header: ReactNode;
  month: IsoMonth;
  onMonth(month: IsoMonth): void;
  picked: IsoDate[];
  onPick(dates: IsoDate[]): void;
}

export function MealMonth({
  header,
  month,
  onMonth,
  picked,
  onPick,
}: MealMonthProps) {
  const { t, date, money } = useWords();
  const { currency } = useBranch();
  const today = useToday();
  const calendar = useMealCalendar(month, picked, onPick);
  const { navigate } = useNavigation();
  const paymentWindow = usePaymentWindow();
  const pay = useCall('orderMeals', ({ orderId, checkoutUrl }) => {
    calendar.select([]);
    navigate('MealOrder', { id: orderId });
    paymentWindow.run(checkoutUrl);
  });
  // The new order holds its dates before its window opens, and the bar stays until then.
  const billed =
    pay.running?.meals ??
    calendar.selected.map(meal => pick(meal, ['date', 'price']));
  const { open, selected } = calendar;
  const [focus, setFocus] = useState<IsoDate>();
  const shown = calendar.data?.find(menu => menu.date === focus) ?? open[0];
  const allSelected = selected.length === open.length;

  function renderDay(day: IsoDate) {
    const menu = calendar.data?.find(one => one.date === day);
    const status = calendar.orderOn(day)?.status;
    if (!menu) {
      return (
        <DayTile
          date={day}
          look="greyed"
          disabled
          label={dotted(date(day), t('meals.noMenu'))}
        />
      );
    }
    const isOpen = open.includes(menu);
    const checked = selected.includes(menu);
    const state = status
      ? t(`meals.status.${status}`)
      : !isOpen && t('meals.closed');
    return (
      <DayTile
        date={day}
        look={checked ? 'selected' : isOpen || status ? 'open' : 'greyed'}
        note={
          status
            ? t(`meals.mark.${status === 'paid' ? 'paid' : 'pending'}`)
            : mainDish(menu.items)
        }
        noteTone={status && ORDER_TONE[status]}
        role={isOpen ? 'checkbox' : 'button'}
        aria-checked={isOpen ? checked : undefined}
        label={dotted(
          date(day),
          menu.items,
          money(menu.price, currency),
          state,
        )}
        onPress={() => {
          setFocus(day);
          if (isOpen) {
            calendar.toggle(day);
          }
        }}
      />
    );
  }

  return (
    <Page
      header={header}
      banner={useOfflineBanner(calendar)}
      footer={
        billed.length > 0 && (
          <PayBar meals={billed} busy={pay.busy} onPay={pay.run} />
        )
      }
    >
      <ChildSwitcher />
      <PendingOrders />
      <Stepper
        label={date(month, 'month')}
        unit="month"
        onStep={steps => onMonth(addMonths(month, steps))}
      />
      <Loaded source={calendar}>
        {menus =>
          menus.length === 0 ? (
            <EmptyState
              icon="utensils"
              title={t('meals.empty')}
              hint={t('meals.emptyHint')}
            />
          ) : (
            <>
              <MonthGrid today={today} month={month} renderDay={renderDay} />
              {shown && (
                <MenuCard menu={shown} order={calendar.orderOn(shown.date)} />
              )}
              {open.length > 0 && (
                <LinkButton
                  label={t(
                    allSelected ? 'meals.selectNone' : 'meals.selectAll',
                  )}
                  onPress={() => calendar.select(allSelected ? [] : open)}
                />
              )}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
