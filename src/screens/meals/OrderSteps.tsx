import { useNavigation } from '@react-navigation/native';
import { mayCancel, type MealOrder } from '../../../domain/meals/model';
import { PillButton, Row } from '../../components';
import {
  useCall,
  useMember,
  useOffline,
  usePaymentWindow,
  useSelectStudent,
} from '../../hooks';
import { useWords } from '../../i18n';

export function OrderSteps({ order }: { order: MealOrder }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const member = useMember();
  const offline = useOffline();
  const selectStudent = useSelectStudent();
  const paymentWindow = usePaymentWindow();
  const abandon = useCall('abandonOrder');
  const { status, checkout, checkoutUrl } = order;
  if (status === 'failed' || status === 'cancelled') {
    return (
      <PillButton
        label={t('common.tryAgain')}
        onPress={() => {
          selectStudent(order.studentId);
          navigate(
            'Tabs',
            {
              screen: 'Meals',
              params: {
                retry: {
                  studentId: order.studentId,
                  dates: order.lines.map(({ date }) => date),
                },
              },
            },
            { pop: true },
          );
        }}
      />
    );
  }
  return (
    status === 'pending' &&
    checkout === 'open' &&
    mayCancel(member, order) && (
      <Row>
        {checkoutUrl && order.payerId === member.id ? (
          <PillButton
            compact
            label={t('meals.resume')}
            disabled={offline}
            onPress={() => paymentWindow.run(checkoutUrl)}
          />
        ) : null}
        <PillButton
          compact
          kind="outlined"
          label={t('common.cancel')}
          disabled={offline}
          busy={abandon.busy}
          onPress={() => abandon.run({ orderId: order.id })}
        />
      </Row>
    )
  );
}
