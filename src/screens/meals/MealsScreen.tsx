import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { monthOf } from '../../../domain/common/calendar';
import { LinkButton, Page, TabHeader } from '../../components';
import { useStudent, useToday } from '../../hooks';
import { useWords } from '../../i18n';
import { ChildSwitcher } from '../home/ChildSwitcher';
import { EnrollmentNotice } from '../home/EnrollmentNotice';
import { MealMonth } from './MealMonth';

export function MealsScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const student = useStudent();
  const [month, setMonth] = useState(monthOf(useToday()));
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
      key={student.id + month}
      header={header}
      month={month}
      onMonth={setMonth}
    />
  ) : (
    <Page header={header}>
      <ChildSwitcher />
      <EnrollmentNotice student={student} />
    </Page>
  );
}
