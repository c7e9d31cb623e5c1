import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import {
  priceGroups,
  totalPrice,
  type MealMenu,
} from '../../../domain/meals/model';
import { Card, PillButton, Row, Stack, Text } from '../../components';
import {
  useBranch,
  useCall,
  useOffline,
  usePaymentWindow,
  useStudent,
} from '../../hooks';
import { useWords } from '../../i18n';
import { useColors } from '../../themes';
import { dotted, givenName } from '../../utils';

export function PayBar({ meals }: { meals: MealMenu[] }) {
  const { t, money } = useWords();
  const { navigate } = useNavigation();
  const { raised } = useColors();
  const { currency } = useBranch();
  const student = useStudent();
  const offline = useOffline();
  const paymentWindow = usePaymentWindow();
  const pay = useCall('orderMeals', ({ orderId, checkoutUrl }) => {
    navigate('MealOrder', { id: orderId });
    paymentWindow.run(checkoutUrl);
  });
  const terms = priceGroups(meals).map(
    ({ count, price }) => `${count} × ${money(price, currency)}`,
  );
  return (
    <Card style={{ backgroundColor: raised }}>
      <Row>
        <Stack fill aria-live="polite">
          <Text size="small" tone="muted" numberOfLines={3}>
            {dotted(givenName(student.name), terms.join(' + '))}
          </Text>
          <Text size="title" weight="bold">
            {money(totalPrice(meals), currency)}
          </Text>
        </Stack>
        <View style={styles.button}>
          <PillButton
            label={t('meals.pay')}
            busy={pay.busy}
            disabled={offline}
            onPress={() =>
              pay.run({
                studentId: student.id,
                meals: meals.map(meal => pick(meal, ['date', 'price'])),
              })
            }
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

const styles = StyleSheet.create({ button: { minWidth: 104 } });
