import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { calendarDateAt } from '../../../domain/common/calendar';
import { Text } from '../../components';
import { useBranch, useClock, type ChatLine } from '../../hooks';
import { useWords } from '../../i18n';
import { space } from '../../themes';
import { QueuedBubble } from './QueuedBubble';
import { StoredBubble } from './StoredBubble';

interface MessageListProps {
  /** Newest first. */
  lines: ChatLine[];
  ownSideId: string;
  onTopReached(): void;
}

export function MessageList({
  lines,
  ownSideId,
  onTopReached,
}: MessageListProps) {
  const { t, date } = useWords();
  const { timezone } = useBranch();
  const today = useClock(now => calendarDateAt(now, timezone));
  const list = useRef<FlatList<ChatLine>>(null);
  const dayOf = (line?: ChatLine) =>
    line && ('sentAt' in line ? calendarDateAt(line.sentAt, timezone) : today);
  const justQueued = lines.find(line => 'queuedAt' in line)?.id;
  useEffect(() => {
    if (justQueued) {
      list.current?.scrollToOffset({ offset: 0 });
    }
  }, [justQueued]);
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={lines}
      onEndReached={onTopReached}
      onEndReachedThreshold={0.3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => {
        const day = dayOf(item)!;
        return (
          <View>
            {day !== dayOf(lines[index + 1]) && (
              <Text size="small" tone="muted" centered style={styles.day}>
                {day === today ? t('common.today') : date(day, 'full')}
              </Text>
            )}
            {'sentAt' in item ? (
              <StoredBubble message={item} ownSideId={ownSideId} />
            ) : (
              <QueuedBubble message={item} />
            )}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  day: { paddingVertical: space.md },
});
