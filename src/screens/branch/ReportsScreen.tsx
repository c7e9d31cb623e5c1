import { useState } from 'react';
import { addMonths, monthOf } from '../../../domain/common/calendar';
import {
  Page,
  PillButton,
  Stepper,
  TextCard,
  TitleBar,
} from '../../components';
import { useMember, useReport, useToday } from '../../hooks';
import { useWords } from '../../i18n';

export function ReportsScreen() {
  const { t, date } = useWords();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const reports = {
    attendance: useReport('attendanceReport'),
    meals: useReport('mealsReport'),
  };
  const kinds = useMember().manager
    ? (['attendance', 'meals'] as const)
    : (['attendance'] as const);
  return (
    <Page header={<TitleBar title={t('reports.title')} />}>
      <Stepper
        label={date(month, 'month')}
        unit="month"
        atEnd={month > thisMonth}
        onStep={steps => setMonth(addMonths(month, steps))}
      />
      {kinds.map(kind => (
        <TextCard
          key={kind}
          title={t(`reports.${kind}.title`)}
          text={t(`reports.${kind}.text`)}
        >
          <PillButton
            compact
            kind="outlined"
            icon="file-spreadsheet"
            label={t(`reports.${kind}.save`)}
            busy={reports[kind].busy}
            onPress={() => reports[kind].run(month)}
          />
        </TextCard>
      ))}
    </Page>
  );
}
