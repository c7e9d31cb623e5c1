import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { deskBranch, type Message } from '../../../domain/chat/model';
import { calendarDateAt, clockTimeAt } from '../../../domain/common/calendar';
import { MAX_FILE_MB } from '../../../domain/media/attachments';
import { Bubble, LinkButton, Text, useConfirm } from '../../components';
import {
  useBranch,
  useClock,
  useQueuedMessage,
  type ChatLine,
  type QueuedMessage,
} from '../../hooks';
import { useWords } from '../../i18n';
import { space } from '../../themes';
import { dotted } from '../../utils';
import { FileTile } from '../media/FileTile';

function QueuedBubble({ message }: { message: QueuedMessage }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const { file, percent, remove } = useQueuedMessage(message);
  const { failed, text } = message;
  const progress =
    percent === undefined
      ? t('chat.waiting')
      : t('chat.uploading', { percent });
  return (
    <>
      <Bubble
        own
        text={text}
        status={
          failed
            ? {
                icon: 'circle-alert',
                tone: 'danger',
                text: dotted(
                  t('chat.failed'),
                  t(`errors.${failed}`, { replace: { limit: MAX_FILE_MB } }),
                ),
              }
            : { icon: 'clock', text: progress }
        }
      >
        {file && <FileTile file={file} />}
      </Bubble>
      {(failed || (file && !message.attachment)) && (
        <View style={styles.end}>
          <LinkButton
            tone="danger"
            label={t('common.delete')}
            onPress={() =>
              confirm({
                title: t('chat.deleteTitle'),
                body: t('chat.deleteBody'),
                action: t('common.delete'),
                onConfirm: remove,
              })
            }
          />
        </View>
      )}
    </>
  );
}

const StoredBubble = memo(
  ({ message, ownSideId }: { message: Message; ownSideId: string }) => {
    const { t } = useWords();
    const time = clockTimeAt(message.sentAt, useBranch().timezone);
    const own = message.sideId === ownSideId;
    return (
      <Bubble
        own={own}
        author={deskBranch(message.sideId) ? message.senderName : undefined}
        text={message.text}
        status={
          own && message.readAt
            ? {
                icon: 'check-check',
                tone: 'accent',
                text: dotted(t('chat.read'), time),
              }
            : { text: time }
        }
      >
        {message.attachment && <FileTile file={message.attachment} />}
      </Bubble>
    );
  },
);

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
  end: { alignSelf: 'flex-end' },
});
