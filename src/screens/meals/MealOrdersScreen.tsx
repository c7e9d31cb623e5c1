import { calendarDateAt } from '../../../domain/common/calendar';
import { DayCard, EmptyState, ListPage, TitleBar } from '../../components';
import { useBranch, useOfflineBanner, useOrders } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { dotted } from '../../utils';
import { ChildSwitcher } from '../home/ChildSwitcher';
import { ORDER_TONE } from './tones';

export function MealOrdersScreen({ navigation }: ScreenProps<'MealOrders'>) {
  const { t, date, money } = useWords();
  const { timezone } = useBranch();
  const orders = useOrders();
  return (
    <ListPage
      spaced
      header={<TitleBar title={t('meals.orders')} />}
      banner={useOfflineBanner(orders)}
      top={<ChildSwitcher />}
      source={orders}
      items={orders.data}
      onEndReached={orders.loadMore}
      empty={
        <EmptyState
          icon="utensils"
          title={t('meals.noOrders')}
          hint={t('meals.noOrdersHint')}
        />
      }
      renderItem={({
        item: {
          id,
          status,
          lines,
          amount,
          currency,
          refundedAmount,
          month,
          createdAt,
        },
      }) => (
        <DayCard
          date={calendarDateAt(createdAt, timezone)}
          title={money(amount, currency)}
          detail={dotted(
            t('meals.forMonth', {
              meals: t('meals.count', { count: lines.length }),
              month: date(month, 'month'),
            }),
            t('meals.orderedOn', {
              date: date(calendarDateAt(createdAt, timezone), 'short'),
            }),
            refundedAmount > 0 &&
              t('meals.refundedAmount', {
                amount: money(refundedAmount, currency),
              }),
          )}
          tag={{ label: t(`meals.status.${status}`), tone: ORDER_TONE[status] }}
          onPress={() => navigation.navigate('MealOrder', { id })}
        />
      )}
    />
  );
}
