import { useState } from 'react';
import {
  EmptyState,
  ListPage,
  NoMatch,
  PersonRow,
  SearchField,
  TitleBar,
} from '../../components';
import {
  useContacts,
  useOfflineBanner,
  useOpenRoom,
  useSideIdentity,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { matchesSearch } from '../../utils';
import { ChildSwitcher } from '../home/ChildSwitcher';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useWords();
  const contacts = useContacts();
  const identityOf = useSideIdentity();
  const [search, setSearch] = useState('');
  const open = useOpenRoom(id => navigation.replace('ChatRoom', { id }));
  return (
    <ListPage
      header={<TitleBar title={t('chat.new')} />}
      banner={useOfflineBanner(contacts)}
      top={
        <>
          <ChildSwitcher />
          <SearchField
            label={t('common.searchNames')}
            value={search}
            onChange={setSearch}
          />
        </>
      }
      source={open.busy ? { ...contacts, data: undefined } : contacts}
      items={
        open.busy
          ? []
          : contacts.data?.filter(contact =>
              matchesSearch(search, contact.name, contact.about),
            )
      }
      empty={
        search ? (
          <NoMatch />
        ) : (
          <EmptyState
            icon="users"
            title={t('chat.noContacts')}
            hint={t('chat.noContactsHint')}
          />
        )
      }
      renderItem={({ item }) => (
        <PersonRow
          {...identityOf(item)}

          onPress={() => open.run(item.id)}
        />
      )}
    />
  );
}
