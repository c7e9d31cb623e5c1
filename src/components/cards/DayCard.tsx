import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOfMonth, type IsoDate } from '../../../domain/common/calendar';
import { useWords } from '../../i18n';
import { useColors } from '../../themes';
import { Tag, type TagProps } from '../badges/Tag';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { Card } from './Card';

interface DayCardProps {
  date: IsoDate;
  title: string;
  detail: string;
  /** Its tone also colors the card's edge. */
  tag: TagProps;
  onPress?(): void;
  /** Under the heading, such as buttons. */
  children?: ReactNode;
}

export function DateBlock({ date }: { date: IsoDate }) {
  const words = useWords();
  return (
    <View
      accessible
      role="img"
      aria-label={words.date(date)}
      style={styles.date}
    >
      <Text size="title" weight="bold">
        {dayOfMonth(date)}
      </Text>
      <Text size="tiny" tone="muted">
        {words.date(date, 'weekday')}
      </Text>
    </View>
  );
}

export function DayCard({
  date,
  title,
  detail,
  tag,
  onPress,
  children,
}: DayCardProps) {
  const { line } = useColors();
  return (
    <Card edge={tag.tone} onPress={onPress}>
      <Row gap="md">
        <DateBlock date={date} />
        <View style={[styles.rule, { backgroundColor: line }]} />
        <Stack fill>
          <Row gap="xs" spread wrap>
            <Text weight="medium">{title}</Text>
            <Tag {...tag} />
          </Row>
          <Text size="small" tone="muted">
            {detail}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 36, alignItems: 'center' },
  rule: { width: 1, alignSelf: 'stretch' },
});
