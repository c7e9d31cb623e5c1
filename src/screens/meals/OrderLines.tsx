import type { MealOrder } from '../../../domain/meals/model';
import {
  Card,
  LinkButton,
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
  const offline = useOffline();
  const cancellable = useCancellableDates(order);
  const cancel = useCall('cancelMeal');
  return (
    <Card>
      {order.lines.map(({ date: day, items, price, cancelled }) => (
        <Row key={day} gap="md">
          <Stack fill accessible>
            <Text weight="medium" tone={cancelled ? 'muted' : 'text'}>
              {dotted(date(day), money(price, order.currency))}
            </Text>
            <Text size="small" tone="muted">
              {items}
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
          {cancellable.includes(day) && (
            <LinkButton
              tone="danger"
              label={t('common.cancel')}
              spoken={t('meals.cancelTitle', { date: date(day) })}
              disabled={offline || cancel.busy}
              onPress={() =>
                confirm({
                  title: t('meals.cancelTitle', { date: date(day) }),
                  body: t('meals.cancelBody', {
                    amount: money(price, order.currency),
                  }),
                  action: t('meals.cancelMeal'),
                  onConfirm: () => cancel.run({ orderId: order.id, date: day }),
                })
              }
            />
          )}
        </Row>
      ))}
    </Card>
  );
}
