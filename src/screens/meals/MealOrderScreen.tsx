import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { View } from 'react-native';
import { mayCancel, type MealOrder } from '../../../domain/meals/model';
import {
  Card,
  EmptyState,
  FactRow,
  Figure,
  Found,
  Notice,
  Page,
  PillButton,
  Row,
  TitleBar,
} from '../../components';
import {
  useBranch,
  useCall,
  useMember,
  useOffline,
  useOfflineBanner,
  useOrder,
  usePaymentWindow,
  useSelectStudent,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { dotted } from '../../utils';
import { OrderLines } from './OrderLines';
import { ORDER_TONE } from './tones';

const ICONS = {
  pending: 'clock',
  paid: 'circle-check',
  failed: 'circle-alert',
  cancelled: 'x',
  refunded: 'undo-2',
} as const;

function NextSteps({ order }: { order: MealOrder }) {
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

export function MealOrderScreen({ route }: ScreenProps<'MealOrder'>) {
  const { t, money, dateAndTime } = useWords();
  const source = useOrder(route.params.id);
  const { timezone } = useBranch(source.data?.branchId);
  const banner = useOfflineBanner(source);
  const member = useMember();
  const explanation = (order: MealOrder) => {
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
  };
  return (
    <Found source={source}>
      {order => (
        <Page header={<TitleBar title={t('meals.order')} />} banner={banner}>
          <View aria-live="polite">
            <EmptyState
              icon={ICONS[order.status]}
              tone={ORDER_TONE[order.status]}
              title={t(`meals.status.${order.status}`)}
              hint={t(`meals.explained.${explanation(order)}`)}
            >
              {order.status === 'cancelled' &&
                (order.lapse === 'expired' || order.lapse === 'mealGone') && (
                  <Notice text={t(`meals.lapse.${order.lapse}`)} />
                )}
              <NextSteps order={order} />
            </EmptyState>
          </View>
          <Card>
            <Figure
              size="title"
              label={dotted(
                order.studentName,
                t('meals.count', { count: order.lines.length }),
              )}
              value={money(order.amount, order.currency)}
            />
            <FactRow
              label={t('meals.ordered')}
              value={dateAndTime(order.createdAt, timezone)}
            />
            <FactRow
              label={t('meals.payer')}
              value={
                {
                  [order.studentId]: order.studentName,
                  [member.id]: member.name,
                }[order.payerId] ?? t('roles.parent')
              }
            />
            {order.refunds.map(({ id, amount, refundedAt }) => (
              <FactRow
                key={id}
                label={t(
                  refundedAt ? 'meals.refundedAmount' : 'meals.refundOwed',
                  { amount: money(amount, order.currency) },
                )}
                value={refundedAt ? dateAndTime(refundedAt, timezone) : ''}
              />
            ))}
            {order.refunds.length > 0 && (
              <FactRow
                label={t('meals.stillOrdered')}
                value={dotted(
                  t('meals.count', { count: order.heldDates.length }),
                  money(
                    order.chargedAmount -
                      sumBy(order.refunds, ({ amount }) => amount),
                    order.currency,
                  ),
                )}
              />
            )}
            {order.chargedAmount > 0 && order.paymentRef ? (
              <FactRow label={t('meals.reference')} value={order.paymentRef} />
            ) : null}
          </Card>
          <OrderLines order={order} />
        </Page>
      )}
    </Found>
  );
}
