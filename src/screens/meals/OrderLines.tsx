import {
  totalPrice,
  type MealOrder,
  type OrderLine,
} from '../../../domain/meals/model';
import {
  Card,
  LinkButton,
  PillButton,
  Row,
  Stack,
  Text,
  useConfirm,
} from '../../components';
import { useCall, useCancellableDates, useOffline } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

export function OrderLines({ order }: { order: MealOrder }) {
  const { t, date, money } = useWords();
  const confirm = useConfirm();
  const dates = useCancellableDates(order);
  const cancellable = order.lines.filter(line => dates.includes(line.date));
  const cancel = useCall('cancelOwnMeals');
  const disabled = useOffline() || cancel.busy;
  const askToCancel = (title: string, lines: OrderLine[]) =>
    confirm({
      title,
      body: t('meals.cancelBody', {
        amount: money(totalPrice(lines), order.currency),
      }),
      action: t('meals.cancelMeal'),
      onConfirm: () =>
        cancel.run({ orderId: order.id, dates: lines.map(line => line.date) }),
    });
  const cancelAll = t('meals.cancelAll', { number: cancellable.length });
  return (
    <Card>
      {order.lines.map(line => {
        const { cancelled } = line;
        const question = t('meals.cancelTitle', { date: date(line.date) });
        return (
          <Row key={line.date} gap="md">
            <Stack fill accessible>
              <Text weight="medium" tone={cancelled ? 'muted' : 'text'}>
                {dotted(date(line.date), money(line.price, order.currency))}
              </Text>
              <Text size="small" tone="muted">
                {line.items}
              </Text>
              {cancelled && (
                <Text size="small" tone="warning">
                  {dotted(
                    t(`meals.cause.${cancelled.cause}`),
                    cancelled.byName,
                    cancelled.reason,
                  )}
                </Text>
              )}
            </Stack>
            {cancellable.includes(line) && (
              <LinkButton
                tone="danger"
                label={t('common.cancel')}
                spoken={question}
                disabled={disabled}
                onPress={() => askToCancel(question, [line])}
              />
            )}
          </Row>
        );
      })}
      {cancellable.length > 1 && (
        <PillButton
          compact
          kind="danger"
          label={cancelAll}
          disabled={disabled}
          onPress={() => askToCancel(cancelAll, cancellable)}
        />
      )}
    </Card>
  );
}
