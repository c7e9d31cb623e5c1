import { useNavigation } from '@react-navigation/native';
import { EmptyState, LinkButton, ListPage, TabHeader } from '../../components';
import { useOfflineBanner, useRooms } from '../../hooks';
import { useWords } from '../../i18n';
import { RoomRow } from './RoomRow';

export function ChatsScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const rooms = useRooms();
  return (
    <ListPage
      header={
        <TabHeader title={t('tabs.Chat')}>
          <LinkButton
            label={t('chat.new')}
            onPress={() => navigate('NewChat')}
          />
        </TabHeader>
      }
      banner={useOfflineBanner(rooms)}
      source={rooms}
      items={rooms.data}
      onEndReached={rooms.loadMore}
      empty={
        <EmptyState
          icon="message-circle"
          title={t('chat.empty')}
          hint={t('chat.emptyHint')}
        />
      }
      renderItem={({ item }) => <RoomRow room={item} />}
    />
  );
}
