import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  datesIn,
  monthOf,
  monthRange,
  weekRange,
  type IsoDate,
  type IsoMonth,
} from '../../../domain/common/calendar';
import { useWords } from '../../i18n';
import { radius, useColors } from '../../themes';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

interface MonthGridProps {
  month: IsoMonth;
  /** Gets a ring. */
  today: IsoDate;
  renderDay(date: IsoDate): ReactNode;
}

/** A month in weeks from Monday to Sunday, whatever the phone's region. */
export function MonthGrid({ month, today, renderDay }: MonthGridProps) {
  const { date } = useWords();
  const { accent } = useColors();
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
              {monthOf(day) === month && (
                <>
                  {renderDay(day)}
                  {day === today && (
                    <View
                      style={[
                        StyleSheet.absoluteFill,
                        styles.ring,
                        { borderColor: accent },
                      ]}
                    />
                  )}
                </>
              )}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderRadius: radius.field, pointerEvents: 'none' },
});
