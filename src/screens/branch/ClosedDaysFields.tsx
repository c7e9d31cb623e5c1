import { xor } from 'es-toolkit';
import { useState } from 'react';
import {
  addMonths,
  datesIn,
  monthOf,
  weekdayOf,
  weekRange,
  type IsoDate,
} from '../../../domain/common/calendar';
import {
  Chip,
  DayTile,
  MonthGrid,
  Row,
  SectionTitle,
  Stepper,
  type FieldProps,
} from '../../components';
import { useToday } from '../../hooks';
import { useWords } from '../../i18n';

type Field<T> = Pick<FieldProps<T>, 'value' | 'onChange'>;

export function ClosedDaysFields({
  weekdays,
  dates,
}: {
  weekdays: Field<number[]>;
  dates: Field<IsoDate[]>;
}) {
  const { t, date } = useWords();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  return (
    <>
      <SectionTitle>{t('branch.closedWeekdays')}</SectionTitle>
      <Row wrap>
        {datesIn(weekRange(today)).map(day => (
          <Chip
            key={day}
            role="checkbox"
            label={date(day, 'weekday')}
            checked={weekdays.value.includes(weekdayOf(day))}
            onPress={() =>
              weekdays.onChange(xor(weekdays.value, [weekdayOf(day)]))
            }
          />
        ))}
      </Row>
      <SectionTitle>{t('branch.closedDates')}</SectionTitle>
      <Stepper
        label={date(month, 'month')}
        unit="month"
        onStep={steps => setMonth(addMonths(month, steps))}
      />
      <MonthGrid
        today={today}
        month={month}
        renderDay={day => {
          const closed = dates.value.includes(day);
          return (
            <DayTile
              date={day}
              role="checkbox"
              aria-checked={closed}
              label={date(day)}
              disabled={day < today}
              look={closed ? 'selected' : day < today ? 'greyed' : 'open'}
              note={closed ? t('branch.closed') : undefined}
              onPress={() => dates.onChange(xor(dates.value, [day]))}
            />
          );
        }}
      />
    </>
  );
}
