import { useState } from 'react';
import type { User } from '../../../domain/auth/model';
import {
  Chips,
  ChoiceSheet,
  EmptyState,
  ListPage,
  NoMatch,
  PersonRow,
  PillButton,
  SearchField,
  TitleBar,
} from '../../components';
import {
  MEMBER_GROUPS,
  useMember,
  useMemberChoices,
  useMemberGroup,
  useOfflineBanner,
  type MemberGroup,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { contactText, dotted } from '../../utils';
import { InvitationRow } from './InvitationRow';

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { t } = useWords();
  const { manager } = useMember();
  const choicesFor = useMemberChoices();
  const [group, setGroup] = useState<MemberGroup>('student');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<User>();
  const [choosing, setChoosing] = useState(false);

  const people = useMemberGroup(group, search);

  function open(member: User) {
    if (member.role === 'student') {
      return navigation.navigate('StudentRecord', { studentId: member.id });
    }
    setChosen(member);
    setChoosing(true);
  }

  return (
    <>
      <ListPage
        header={<TitleBar title={t('members.title')} />}
        banner={useOfflineBanner(people)}
        top={
          <>
            <SearchField
              label={t('common.searchNames')}
              value={search}
              onChange={setSearch}
            />
            <Chips
              dense
              label={t('members.title')}
              options={MEMBER_GROUPS.map(value => ({
                value,
                label: t(`members.groups.${value}`),
              }))}
              value={group}
              onChange={next => setGroup(next)}
            />
          </>
        }
        footer={
          manager &&
          group === 'teacher' && (
            <PillButton
              icon="user-plus"
              label={t('members.inviteTeacher')}
              onPress={() => navigation.navigate('Invite', {})}
            />
          )
        }
        source={people}
        items={people.data}
        onEndReached={people.loadMore}
        empty={
          search ? (
            <NoMatch />
          ) : (
            <EmptyState icon="users" title={t(`members.nobody.${group}`)} />
          )
        }
        renderItem={({ item }) =>
          'newcomer' in item ? (
            <InvitationRow newcomer={item.newcomer} about={item.about} />
          ) : (
            <PersonRow
              name={item.name}
              detail={dotted(
                t(`roles.${item.manager ? 'manager' : item.role}`),
                item.about,
                contactText(item.phone ?? item.email),
              )}
              tag={
                item.active && !item.login
                  ? { label: t('members.groups.newcomers'), tone: 'warning' }
                  : null
              }
              onPress={
                manager || item.role === 'student'
                  ? () => open(item)
                  : undefined
              }
            />
          )
        }
      />
      {chosen && (
        <ChoiceSheet
          title={chosen.name}
          visible={choosing}
          choices={choicesFor(chosen)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
