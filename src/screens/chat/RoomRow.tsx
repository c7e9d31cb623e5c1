import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sidesFor, type ChatRoom } from '../../../domain/chat/model';
import { calendarDateAt, clockTimeAt } from '../../../domain/common/calendar';
import { isPhoto, type FileFacts } from '../../../domain/media/attachments';
import { CountBadge, PersonRow, Stack, Text } from '../../components';
import { useBranch, useMember, useSideIdentity, useUnsent } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

export function RoomRow({ room }: { room: ChatRoom }) {
  const { t, date } = useWords();
  const { navigate } = useNavigation();
  const { timezone } = useBranch();
  const memberId = useMember().id;
  const { own, other } = sidesFor(room, memberId);
  const identity = useSideIdentity()(other);
  const { draft, queued } = useUnsent(room.id);
  const { lastMessage, lastMessageAt: at } = room;
  const gist = (text: string | null, file: FileFacts | null) =>
    text ?? (isPhoto(file!) ? t('files.photo') : file!.name);
  const day = at && calendarDateAt(at, timezone);
  const detail =
    (queued &&
      dotted(
        t(queued.failed ? 'chat.failed' : 'chat.waiting'),
        gist(queued.text, queued.file),
      )) ||
    (draft && dotted(t('chat.draft'), draft)) ||
    (lastMessage
      ? gist(lastMessage.text, lastMessage.attachment)
      : identity.detail);
  return (
    <PersonRow
      {...identity}
      detail={detail}
      tag={
        own.role === 'desk' ? { label: t('chat.deskTag'), tone: 'muted' } : null
      }
      onPress={() => navigate('ChatRoom', { id: room.id })}
    >
      <Stack gap="xs" style={styles.end}>
        {day ? (
          <Text size="tiny" tone="muted">
            {day === calendarDateAt(Date.now(), timezone)
              ? clockTimeAt(at, timezone)
              : date(day, 'short')}
          </Text>
        ) : null}
        <CountBadge count={room.unread[memberId] ?? 0} />
      </Stack>
    </PersonRow>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
