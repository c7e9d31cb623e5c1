import { useState } from 'react';
import {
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
              matchesSearch(search, contact.name, contact.about ?? null),
            )
      }
      empty={<NoMatch />}
      renderItem={({ item }) => (
        <PersonRow
          {...identityOf(item)}

          onPress={() => open.run(item.id)}
        />
      )}
    />
  );
}
