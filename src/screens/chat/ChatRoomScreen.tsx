import { StyleSheet } from 'react-native';
import {
  deskBranch,
  sidesFor,
  type ChatRoom,
} from '../../../domain/chat/model';
import {
  EmptyState,
  Found,
  Identity,
  Loaded,
  Notice,
  PageFrame,
  Text,
  TitleBar,
} from '../../components';
import {
  useConversation,
  useMember,
  useOfflineBanner,
  useRoom,
  useSideIdentity,
} from '../../hooks';
import { useWords } from '../../i18n';
import { space } from '../../themes';
import type { ScreenProps } from '../../types';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

function Conversation({ room }: { room: ChatRoom }) {
  const { t } = useWords();
  const { own, other } = sidesFor(room, useMember().id);
  const conversation = useConversation(room);
  return (
    <PageFrame
      header={
        <TitleBar>
          <Identity heading {...useSideIdentity()(other)} />
        </TitleBar>
      }
      banner={useOfflineBanner(conversation)}
      tintedFooter={room.open}
      footer={
        room.open ? (
          <Composer room={room} />
        ) : (
          <Notice text={t('chat.closed')} />
        )
      }
    >
      {room.memberIds.some(deskBranch) && (
        <Text size="tiny" tone="muted" centered style={styles.note}>
          {t('chat.deskNote')}
        </Text>
      )}
      {conversation.lines.length > 0 ? (
        <MessageList
          lines={conversation.lines}
          ownSideId={own.id}
          onTopReached={conversation.loadMore}
        />
      ) : (
        <Loaded source={conversation}>
          {() => (
            <EmptyState
              icon="message-circle"
              title={t('chat.noMessages')}
              hint={room.open ? t('chat.noMessagesHint') : undefined}
            />
          )}
        </Loaded>
      )}
    </PageFrame>
  );
}

export function ChatRoomScreen({ route }: ScreenProps<'ChatRoom'>) {
  return (
    <Found source={useRoom(route.params.id)}>
      {room => <Conversation room={room} />}
    </Found>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 0, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
