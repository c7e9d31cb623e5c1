import { StyleSheet, View } from 'react-native';
import type { CallInput } from '../../../domain/calls';
import { priceGroups, totalPrice } from '../../../domain/meals/model';
import { Card, PillButton, Row, Stack, Text } from '../../components';
import { useBranch, useOffline, useStudent } from '../../hooks';
import { useWords } from '../../i18n';
import { useColors } from '../../themes';
import { dotted, givenName } from '../../utils';

interface PayBarProps extends Pick<CallInput<'orderMeals'>, 'meals'> {
  busy: boolean;
  onPay(order: CallInput<'orderMeals'>): void;
}

export function PayBar({ meals, busy, onPay }: PayBarProps) {
  const { t, money } = useWords();
  const { raised } = useColors();
  const { currency } = useBranch();
  const student = useStudent();
  const offline = useOffline();
  const terms = priceGroups(meals).map(({ count, price }) =>
    [count, '×', money(price, currency)].join('\u00A0'),
  );
  return (
    <Card style={{ backgroundColor: raised }}>
      <Row>
        <Stack fill accessible aria-live="polite">
          <Text size="small" tone="muted">
            {dotted(givenName(student.name), terms.join(' + '))}
          </Text>
          <Text size="title" weight="bold">
            {money(totalPrice(meals), currency)}
          </Text>
        </Stack>
        <View style={styles.button}>
          <PillButton
            label={t('meals.pay')}
            busy={busy}
            disabled={offline}
            onPress={() => onPay({ studentId: student.id, meals })}
          />
        </View>
      </Row>
      {offline && (
        <Text size="small" tone="warning">
          {t('meals.offline')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 96 },
});
