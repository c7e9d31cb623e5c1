import { useState, type ReactNode } from 'react';
import {
  addMonths,
  type IsoDate,
  type IsoMonth,
} from '../../../domain/common/calendar';
import {
  DayTile,
  EmptyState,
  LinkButton,
  Loaded,
  MonthGrid,
  Page,
  Stepper,
} from '../../components';
import { useBranch, useMealCalendar, useOfflineBanner } from '../../hooks';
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
}

const mainDish = (items: string) => items.split(/[,\n]/)[0];

export function MealMonth({ header, month, onMonth }: MealMonthProps) {
  const { t, date, money } = useWords();
  const { currency } = useBranch();
  const calendar = useMealCalendar(month);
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
      footer={selected.length > 0 && <PayBar meals={selected} />}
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
              <MonthGrid month={month} renderDay={renderDay} />
              {open.length > 0 && (
                <LinkButton
                  label={t(
                    allSelected ? 'meals.selectNone' : 'meals.selectAll',
                  )}
                  onPress={() => calendar.select(allSelected ? [] : open)}
                />
              )}
              {shown && (
                <MenuCard menu={shown} order={calendar.orderOn(shown.date)} />
              )}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
