import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { union } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { monthOf, type IsoDate } from '../../../domain/common/calendar';
import { LinkButton, Page, TabHeader } from '../../components';
import { useStudent, useToday } from '../../hooks';
import { useWords } from '../../i18n';
import type { TabRoutes } from '../../types';
import { ChildSwitcher } from '../home/ChildSwitcher';
import { EnrollmentNotice } from '../home/EnrollmentNotice';
import { MealMonth } from './MealMonth';

export function MealsScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const retry = useRoute<RouteProp<TabRoutes, 'Meals'>>().params?.retry;
  const student = useStudent();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [picks, setPicks] = useState<Record<string, IsoDate[]>>({});

  useEffect(() => {
    if (retry) {
      setMonth(monthOf(retry.dates[0]!));
      setPicks(all => ({
        ...all,
        [retry.studentId]: union(all[retry.studentId] ?? [], retry.dates),
      }));
    }
  }, [retry]);

  const header = (
    <TabHeader title={t('tabs.Meals')}>
      <LinkButton
        label={t('meals.orders')}
        onPress={() => navigate('MealOrders')}
      />
    </TabHeader>
  );
  return student.active ? (
    <MealMonth
      header={header}
      month={month}
      onMonth={setMonth}
      picked={picks[student.id] ?? []}
      onPick={dates => setPicks({ ...picks, [student.id]: dates })}
    />
  ) : (
    <Page header={header}>
      <ChildSwitcher />
      <EnrollmentNotice student={student} />
    </Page>
  );
}
