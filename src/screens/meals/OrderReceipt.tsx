import { sumBy } from 'es-toolkit';
import type { MealOrder } from '../../../domain/meals/model';
import { Card, FactRow, Figure } from '../../components';
import { useBranch, useMember } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

export function OrderReceipt({ order }: { order: MealOrder }) {
  const { t, money, dateAndTime } = useWords();
  const { timezone } = useBranch(order.branchId);
  const member = useMember();
  const { currency, refunds, chargedAmount } = order;
  const known = {
    [order.studentId]: order.studentName,
    [member.id]: member.name,
  };
  return (
    <Card>
      <Figure
        size="title"
        label={dotted(
          order.studentName,
          t('meals.count', { count: order.lines.length }),
        )}
        value={money(order.amount, currency)}
      />
      <FactRow
        label={t('meals.ordered')}
        value={dateAndTime(order.createdAt, timezone)}
      />
      <FactRow
        label={t('meals.payer')}
        value={known[order.payerId] ?? t('roles.parent')}
      />
      {refunds.map(({ id, amount, refundedAt }) => (
        <FactRow
          key={id}
          label={t(refundedAt ? 'meals.refundedAmount' : 'meals.refundOwed', {
            amount: money(amount, currency),
          })}
          value={refundedAt ? dateAndTime(refundedAt, timezone) : ''}
        />
      ))}
      {refunds.length > 0 && (
        <FactRow
          label={t('meals.stillOrdered')}
          value={dotted(
            t('meals.count', { count: order.heldDates.length }),
            money(
              chargedAmount - sumBy(refunds, ({ amount }) => amount),
              currency,
            ),
          )}
        />
      )}
      {chargedAmount > 0 && order.paymentRef ? (
        <FactRow label={t('meals.reference')} value={order.paymentRef} />
      ) : null}
    </Card>
  );
}
