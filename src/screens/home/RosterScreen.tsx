import { useNavigation } from '@react-navigation/native';
import {
  EmptyState,
  IconButton,
  Identity,
  ListPage,
  PersonRow,
  TabHeader,
} from '../../components';
import { useBranch, useMember, useRoster } from '../../hooks';
import { useWords } from '../../i18n';

export function RosterScreen() {
  const { t } = useWords();
  const navigation = useNavigation();
  const roster = useRoster();
  return (
    <ListPage
      header={
        <TabHeader>
          <Identity heading name={useMember().name} title={useBranch().name} />
          <IconButton
            icon="plus"
            label={t('members.enroll')}
            onPress={() => navigation.navigate('EnrollStudent')}
          />
        </TabHeader>
      }
      source={roster}
      items={roster.data}
      empty={
        <EmptyState
          icon="users"
          title={t('roster.empty')}
          hint={t('roster.emptyHint')}
        />
      }
      renderItem={({ item: { id, name, seat } }) => (
        <PersonRow name={name} detail={seat ?? undefined}>
          <IconButton
            icon="user-plus"
            label={t('members.inviteParent')}
            onPress={() =>
              navigation.navigate('Invite', { student: { id, name } })
            }
          />
        </PersonRow>
      )}
    />
  );
}
