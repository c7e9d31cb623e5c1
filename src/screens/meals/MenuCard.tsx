import { useNavigation } from '@react-navigation/native';
import type { MealMenu, MealOrder } from '../../../domain/meals/model';
import { Card, PillButton, Row, Stack, Text } from '../../components';
import { useBranch, useClock } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

export function MenuCard({
  menu,
  order,
}: {
  menu: MealMenu;
  order?: MealOrder;
}) {
  const { t, date, dateAndTime, money } = useWords();
  const { navigate } = useNavigation();
  const { currency, timezone } = useBranch();
  const closed = useClock(now => now >= menu.orderDeadline);
  const bought = order?.lines.find(
    line =>
      line.date === menu.date &&
      (line.price !== menu.price || line.items !== menu.items),
  );
  return (
    <Card>
      <Stack gap="xs">
        <Row spread>
          <Text weight="medium">{date(menu.date)}</Text>
          <Text weight="medium">{money(menu.price, currency)}</Text>
        </Row>
        <Text>{menu.items}</Text>
        <Text size="small" tone="muted">
          {t(closed ? 'meals.closedAt' : 'meals.orderBy', {
            time: dateAndTime(menu.orderDeadline, timezone),
          })}
        </Text>
        {bought && (
          <Text size="small" tone="warning">
            {t('meals.changedSince', {
              bought: dotted(bought.items, money(bought.price, currency)),
            })}
          </Text>
        )}
      </Stack>
      {order && (
        <PillButton
          compact
          kind="outlined"
          label={t('meals.seeOrder')}
          onPress={() => navigate('MealOrder', { id: order.id })}
        />
      )}
    </Card>
  );
}
