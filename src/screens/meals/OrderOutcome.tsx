import { View } from 'react-native';
import type { User } from '../../../domain/auth/model';
import { mayCancel, type MealOrder } from '../../../domain/meals/model';
import { EmptyState, Notice } from '../../components';
import { useMember } from '../../hooks';
import { useWords } from '../../i18n';
import { OrderSteps } from './OrderSteps';
import { ORDER_TONE } from './tones';

const ICONS = {
  pending: 'clock',
  paid: 'circle-check',
  failed: 'circle-alert',
  cancelled: 'x',
  refunded: 'undo-2',
} as const;

function explanationFor(member: User, order: MealOrder) {
  const { status, checkout, chargedAmount } = order;
  if (status === 'cancelled' || status === 'failed') {
    return chargedAmount > 0
      ? 'charged'
      : checkout === 'over'
        ? 'notCharged'
        : 'unchecked';
  }
  if (
    status === 'pending' &&
    checkout === 'open' &&
    order.payerId !== member.id
  ) {
    return 'othersPaying';
  }
  if (status === 'paid' && !mayCancel(member, order)) {
    return 'othersPaid';
  }
  return checkout === 'unconfirmed' ? checkout : status;
}

/** How an order stands, what that means for the money, and what can be done next. */
export function OrderOutcome({ order }: { order: MealOrder }) {
  const { t } = useWords();
  const { status, lapse } = order;
  return (
    <View aria-live="polite">
      <EmptyState
        icon={ICONS[status]}
        tone={ORDER_TONE[status]}
        title={t(`meals.status.${status}`)}
        hint={t(`meals.explained.${explanationFor(useMember(), order)}`)}
      >
        {status === 'cancelled' &&
          (lapse === 'expired' || lapse === 'mealGone') && (
            <Notice text={t(`meals.lapse.${lapse}`)} />
          )}
        <OrderSteps order={order} />
      </EmptyState>
    </View>
  );
}
