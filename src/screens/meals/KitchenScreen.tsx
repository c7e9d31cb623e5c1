import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isClosedOn } from '../../../domain/branch/hours';
import {
  addMonths,
  monthOf,
  type IsoDate,
} from '../../../domain/common/calendar';
import { mainDish, sideDishes } from '../../../domain/meals/model';
import {
  DayCard,
  DayTile,
  Loaded,
  MonthGrid,
  Page,
  Stepper,
  TabHeader,
  Text,
} from '../../components';
import { useBranch, useKitchen, useOfflineBanner, useToday } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

/** The teachers' Meals tab: each date's menu and head count. */
export function KitchenScreen() {
  const { t, date } = useWords();
  const { navigate } = useNavigation();
  const branch = useBranch();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const kitchen = useKitchen(month);

  function renderDay(day: IsoDate) {
    const menu = kitchen.data?.find(one => one.date === day);
    const count = kitchen.ordersOn(day, 'paid').length;
    const free = day >= today && !isClosedOn(branch, day);
    return menu ? (
      <DayTile
        date={day}
        look="open"
        note={String(count)}
        noteTone={count > 0 ? 'accent' : 'muted'}
        label={dotted(date(day), menu.items, t('meals.count', { count }))}
        onPress={() => navigate('HeadCount', { date: day })}
      />
    ) : (
      <DayTile
        date={day}
        look="greyed"
        note={free ? '+' : undefined}
        noteTone="accent"
        disabled={!free}
        label={dotted(date(day), t(free ? 'kitchen.add' : 'meals.noMenu'))}
        onPress={() => navigate('EditMenu', { date: day })}
      />
    );
  }

  return (
    <Page
      header={<TabHeader title={t('tabs.Meals')} />}
      banner={useOfflineBanner(kitchen)}
    >
      <Stepper
        label={date(month, 'month')}
        unit="month"
        onStep={steps => setMonth(addMonths(month, steps))}
      />
      <Loaded source={kitchen}>
        {menus => (
          <>
            <MonthGrid today={today} month={month} renderDay={renderDay} />
            <Text size="small" tone="muted">
              {t('kitchen.legend')}
            </Text>
            {menus
              .filter(menu => menu.date >= today)
              .slice(0, 3)
              .map(menu => (
                <DayCard
                  key={menu.id}
                  date={menu.date}
                  title={mainDish(menu.items)}
                  detail={sideDishes(menu.items)}
                  tag={{
                    label: t('meals.count', {
                      count: kitchen.ordersOn(menu.date, 'paid').length,
                    }),
                    tone: 'accent',
                  }}
                  onPress={() => navigate('HeadCount', { date: menu.date })}
                />
              ))}
          </>
        )}
      </Loaded>
    </Page>
  );
}
