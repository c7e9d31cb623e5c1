import { useNavigation } from '@react-navigation/native';
import { LinkCard } from '../../components';
import { usePendingOrders } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted, givenName } from '../../utils';

export function PendingOrders() {
  const { t, money } = useWords();
  const { navigate } = useNavigation();
  return usePendingOrders().map(({ id, studentName, amount, currency }) => (
    <LinkCard
      key={id}
      edge="warning"
      caption={dotted(givenName(studentName), money(amount, currency))}
      title={t('meals.underWay')}
      onPress={() => navigate('MealOrder', { id })}
    />
  ));
}
