import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import {
  datesIn,
  monthOf,
  monthRange,
  weekRange,
  type IsoDate,
  type IsoMonth,
} from '../../../domain/common/calendar';
import { useWords } from '../../i18n';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

interface MonthGridProps {
  month: IsoMonth;
  renderDay(date: IsoDate): ReactNode;
}

/** A month in weeks from Monday to Sunday, whatever the phone's region. */
export function MonthGrid({ month, renderDay }: MonthGridProps) {
  const { date } = useWords();
  const { from, to } = monthRange(month);
  const weeks = chunk(
    datesIn({ from: weekRange(from).from, to: weekRange(to).to }),
    7,
  );
  return (
    <Stack gap="xs">
      <Row gap="xs" aria-hidden>
        {weeks[0]!.map(day => (
          <Text
            key={day}
            size="tiny"
            tone="muted"
            numberOfLines={1}
            centered
            fill
          >
            {date(day, 'weekday')}
          </Text>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week[0]} gap="xs">
          {week.map(day => (
            <Stack key={day} fill>
              {monthOf(day) === month && renderDay(day)}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
