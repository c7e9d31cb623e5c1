import { keyBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ATTENDANCES, type DailyStat } from '../../../domain/attendance/model';
import {
  addMonths,
  dayOfMonth,
  isWithin,
  monthOf,
  monthRange,
  type IsoDate,
} from '../../../domain/common/calendar';
import {
  AttendanceMark,
  Card,
  MonthGrid,
  Row,
  Stepper,
  Text,
  Touchable,
} from '../../components';
import { useStudentDays, useToday, type Period } from '../../hooks';
import { useWords } from '../../i18n';
import { radius, space, TOUCH_SIZE, useColors } from '../../themes';
import { dotted } from '../../utils';

interface AttendanceCalendarProps {
  period: Period;
  /** Days already at hand, which show until the month's own arrive. */
  known: DailyStat[];
  onOpenDay(date: IsoDate): void;
}

export function AttendanceCalendar({
  period,
  known,
  onOpenDay,
}: AttendanceCalendarProps) {
  const { t, date } = useWords();
  const { raised } = useColors();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(period.date));
  const days = keyBy(
    [...(useStudentDays(monthRange(month)).data ?? []), ...known],
    day => day.date,
  );
  return (
    <Card style={styles.card}>
      <Stepper
        label={date(month, 'month')}
        unit="month"
        atEnd={month >= monthOf(today)}
        onStep={steps => setMonth(addMonths(month, steps))}
      />
      <MonthGrid
        today={today}
        month={month}
        renderDay={day => {
          const attendance = days[day]?.attendance;
          return (
            <Touchable
              label={dotted(
                date(day),
                attendance && t(`attendance.${attendance}`),
              )}
              disabled={day > today}
              onPress={() => onOpenDay(day)}
              style={[
                styles.day,
                isWithin(day, period.dates) && { backgroundColor: raised },
              ]}
            >
              <Text
                size="small"
                tone={attendance ? 'text' : 'muted'}
                weight={day === today ? 'bold' : 'regular'}
              >
                {dayOfMonth(day)}
              </Text>
              <AttendanceMark attendance={attendance} />
            </Touchable>
          );
        }}
      />
      <Row gap="md" wrap style={styles.legend}>
        {ATTENDANCES.map(attendance => (
          <Row key={attendance} gap="xs">
            <AttendanceMark attendance={attendance} />
            <Text size="small" tone="muted">
              {t(`attendance.${attendance}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, gap: space.xs },
  day: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.field,
  },
  legend: { padding: space.sm },
});
