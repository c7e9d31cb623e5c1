import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Presence } from '../../../domain/attendance/presence';
import type { DayFrame } from '../../../domain/branch/hours';
import { clockTimeAt } from '../../../domain/common/calendar';
import { useWords } from '../../i18n';
import { radius, space, useColors } from '../../themes';
import { Tag } from '../badges/Tag';
import { Card } from '../cards/Card';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Figure } from '../texts/Figure';
import { Text } from '../texts/Text';
import { DayTags } from './DayTags';
import { DayTimeline } from './DayTimeline';
import { Glow } from './Glow';

interface StatusCardProps {
  presence: Presence;
  seat: string | null;
  frame: DayFrame;
  timezone: string;
}

export function StatusCard({
  presence,
  seat,
  frame,
  timezone,
}: StatusCardProps) {
  const { t, duration } = useWords();
  const colors = useColors();
  const narrow = useWindowDimensions().width < 360;
  const inRoom = presence.where === 'in';
  const time = (at: number | null) =>
    at === null ? '–' : clockTimeAt(at, timezone);
  return (
    <Card style={styles.card}>
      <Glow lit={inRoom} />
      <Row spread wrap>
        <Row gap="md" aria-live="polite">
          <View
            style={[
              styles.dot,
              inRoom
                ? {
                    backgroundColor: colors.accentFill,
                    boxShadow: `0 0 10px ${colors.accentFill}`,
                  }
                : { backgroundColor: colors.muted },
            ]}
          />
          <Text size="heading" weight="bold" tone={inRoom ? 'accent' : 'text'}>
            {t(`whereabouts.${presence.where}`)}
          </Text>
        </Row>
        {seat ? (
          <Row style={[styles.seat, { backgroundColor: colors.raised }]}>
            <Icon name="armchair" size={16} />
            <Text weight="medium">{t('home.seat', { seat })}</Text>
          </Row>
        ) : null}
      </Row>
      <View accessible>
        <Text size="display" weight="bold" style={narrow && styles.narrow}>
          {duration(presence.studyMinutes)}
        </Text>
        <Row wrap>
          <Text size="small" tone="muted">
            {t('home.studiedToday')}
          </Text>
          <DayTags {...presence} />
          {frame.closed && <Tag label={t('home.closedToday')} tone="muted" />}
        </Row>
      </View>
      <DayTimeline
        sessions={presence.sessions}
        frame={frame}
        timezone={timezone}
      />
      <Row spread wrap>
        <Figure label={t('home.arrived')} value={time(presence.arrivedAt)} />
        <Figure label={t('home.lastExit')} value={time(presence.lastOutAt)} />
        <Figure label={t('home.lastEntry')} value={time(presence.lastInAt)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  seat: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  narrow: { fontSize: 38 },
});
