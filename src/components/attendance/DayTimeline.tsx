import { StyleSheet, View } from 'react-native';
import type { EndedSession } from '../../../domain/attendance/totals';
import type { DayFrame } from '../../../domain/branch/hours';
import { clockTimeAt, MINUTE } from '../../../domain/common/calendar';
import { useWords } from '../../i18n';
import { radius, useColors } from '../../themes';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

interface DayTimelineProps {
  sessions: EndedSession[];
  frame: DayFrame;
  timezone: string;
}

/** The day from opening to closing, lit where the student was in the room. */
export function DayTimeline({ sessions, frame, timezone }: DayTimelineProps) {
  const { t } = useWords();
  const { line, accentFill } = useColors();
  const start = Math.min(frame.opensAt, sessions[0]?.inAt ?? Infinity);
  const length = frame.closesAt - start;
  const middle = Math.ceil((start + length / 2) / MINUTE) * MINUTE;
  const share = (span: number) => `${(100 * span) / length}%` as const;
  const time = (at: number) => clockTimeAt(at, timezone);
  const spans = sessions
    .map(({ inAt, outAt }) => `${time(inAt)}–${time(outAt)}`)
    .join(', ');
  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={
        spans ? t('home.timeline', { spans }) : t('home.emptyTimeline')
      }
    >
      <View style={[styles.track, { backgroundColor: line }]}>
        {sessions.map(({ inAt, outAt }, index) => (
          <View
            key={index}
            style={[
              styles.session,
              {
                backgroundColor: accentFill,
                left: share(inAt - start),
                width: share(outAt - inAt),
              },
            ]}
          />
        ))}
      </View>
      <Row spread>
        {[start, middle, frame.closesAt].map((at, index) => (
          <Text key={index} size="tiny" tone="muted">
            {time(at)}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  session: {
    position: 'absolute',
    height: 10,
    minWidth: 4,
    borderRadius: radius.pill,
  },
});
