import { keyBy } from 'es-toolkit';
import { useState } from 'react';
import type { Person } from '../../../domain/branch/model';
import { monthOf, type IsoDate } from '../../../domain/common/calendar';
import {
  EmptyState,
  Figure,
  LinkButton,
  ListPage,
  Notice,
  PersonRow,
  PillButton,
  ReasonSheet,
  Row,
  TitleBar,
  useConfirm,
} from '../../components';
import {
  useCall,
  useCallForm,
  useKitchen,
  useMember,
  useOfflineBanner,
  useRoster,
  useToday,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { sortedBy } from '../../utils';
import { MenuCard } from './MenuCard';

function RefundSheet({
  diner,
  date,
  onClose,
}: {
  diner: Person;
  date: IsoDate;
  onClose(): void;
}) {
  const { t } = useWords();
  const form = useCallForm(
    'refundMeal',
    { orderId: diner.id, date, reason: '' },
    onClose,
  );
  return (
    <ReasonSheet
      title={diner.name}
      intro={t('kitchen.refundIntro')}
      action={t('meals.cancelMeal')}
      form={form}
      onClose={onClose}
    />
  );
}

export function HeadCountScreen({
  navigation,
  route: {
    params: { date: day },
  },
}: ScreenProps<'HeadCount'>) {
  const { t, date } = useWords();
  const confirm = useConfirm();
  const { manager } = useMember();
  const upcoming = day >= useToday();
  const kitchen = useKitchen(monthOf(day));
  const students = keyBy(useRoster().data ?? [], ({ id }) => id);
  const withdraw = useCall('withdrawMenu', () => navigation.goBack());
  const [refunding, setRefunding] = useState<Person | null>(null);
  const menu = kitchen.data?.find(one => one.date === day);
  const diners = sortedBy(
    kitchen.ordersOn(day, 'paid').map(({ id, studentId, studentName }) => ({
      id,
      name: students[studentId]?.name ?? studentName,
      seat: students[studentId]?.seat ?? '',
    })),
    ({ seat, name }) => seat + name,
  );
  const pending = kitchen.ordersOn(day, 'pending').length;
  return (
    <>
      <ListPage
        header={<TitleBar title={date(day)} />}
        banner={useOfflineBanner(kitchen)}
        top={
          menu && (
            <>
              <MenuCard menu={menu} />
              <Figure
                size="title"
                label={t('kitchen.headCount')}
                value={t('meals.count', { count: diners.length })}
              />
              {pending > 0 && (
                <Notice text={t('kitchen.pending', { number: pending })} />
              )}
            </>
          )
        }
        footer={
          menu &&
          upcoming && (
            <Row>
              <PillButton
                compact
                kind="outlined"
                label={t('common.edit')}
                onPress={() => navigation.navigate('EditMenu', { date: day })}
              />
              <PillButton
                compact
                kind="danger"
                label={t('kitchen.withdraw')}
                busy={withdraw.busy}
                onPress={() =>
                  confirm({
                    title: t('kitchen.withdrawTitle'),
                    body: t('kitchen.withdrawBody', { number: diners.length }),
                    action: t('kitchen.withdraw'),
                    onConfirm: () => withdraw.run({ date: day }),
                  })
                }
              />
            </Row>
          )
        }
        source={kitchen}
        items={diners}
        empty={<EmptyState icon="utensils" title={t('kitchen.nobody')} />}
        renderItem={({ item }) => (
          <PersonRow name={item.name} detail={item.seat}>
            {manager && (
              <LinkButton
                tone="danger"
                label={t('kitchen.refund')}
                spoken={`${t('kitchen.refund')} ${item.name}`}
                onPress={() => setRefunding(item)}
              />
            )}
          </PersonRow>
        )}
      />
      {refunding && (
        <RefundSheet
          diner={refunding}
          date={day}
          onClose={() => setRefunding(null)}
        />
      )}
    </>
  );
}
