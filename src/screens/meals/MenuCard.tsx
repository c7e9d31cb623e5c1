import { useNavigation } from '@react-navigation/native';
import type { MealMenu, MealOrder } from '../../../domain/meals/model';
import { Card, PillButton, Row, Stack, Text } from '../../components';
import { useBranch, useClock } from '../../hooks';
import { useWords } from '../../i18n';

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
