import { keyBy } from 'es-toolkit';
import { useState } from 'react';
import {
  newcomersAmong,
  type Newcomer,
  type User,
} from '../../../domain/auth/model';
import {
  Chips,
  ChoiceSheet,
  ListPage,
  NoMatch,
  PersonRow,
  PillButton,
  SearchField,
  TitleBar,
} from '../../components';
import {
  together,
  useAsked,
  useDirectory,
  useMember,
  useMemberChoices,
  useOfflineBanner,
  useRemovedMembers,
  type Live,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { dotted, matchesSearch, sortedBy } from '../../utils';
import { InvitationRow } from './InvitationRow';

const GROUPS = [
  'student',
  'parent',
  'teacher',
  'newcomers',
  'removed',
] as const;

type Entry = { id: string; name: string; about?: string } & (
  { newcomer: Newcomer } | User
);

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { t } = useWords();
  const { manager } = useMember();
  const choicesFor = useMemberChoices();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('student');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<User>();
  const [choosing, setChoosing] = useState(false);

  const directory = useDirectory();
  const invitations = useAsked('listInvitations', {});
  const removed = useRemovedMembers();
  const names = keyBy(directory.data ?? [], ({ id }) => id);
  const source: Live<Entry[]> =
    group === 'removed'
      ? removed
      : group === 'newcomers'
        ? together([directory, invitations], () =>
            sortedBy(
              newcomersAmong(directory.data!, invitations.data!),
              ({ name }) => name,
            ).map(newcomer => ({
              id: newcomer.memberId,
              name: newcomer.name,
              about:
                names[newcomer.studentId ?? '']?.[
                  newcomer.role === 'parent' ? 'name' : 'about'
                ],
              newcomer,
            })),
          )
        : {
            ...directory,
            data: directory.data?.filter(
              ({ role }) => search || role === group,
            ),
          };

  function open(member: User) {
    if (member.role === 'student' && member.active) {
      return navigation.navigate('StudentRecord', { studentId: member.id });
    }
    setChosen(member);
    setChoosing(true);
  }

  return (
    <>
      <ListPage
        header={<TitleBar title={t('members.title')} />}
        banner={useOfflineBanner(source)}
        top={
          <>
            <SearchField
              label={t('common.searchNames')}
              value={search}
              onChange={setSearch}
            />
            <Chips
              label={t('members.title')}
              options={GROUPS.map(value => ({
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
        source={source}
        items={source.data?.filter(({ name, about }) =>
          matchesSearch(search, name, about ?? null),
        )}
        onEndReached={group === 'removed' ? removed.loadMore : undefined}
        empty={<NoMatch />}
        renderItem={({ item }) =>
          'newcomer' in item ? (
            <InvitationRow newcomer={item.newcomer} about={item.about} />
          ) : (
            <PersonRow
              name={item.name}
              detail={dotted(
                t(`roles.${item.manager ? 'manager' : item.role}`),
                item.about,
                item.phone ?? item.email,
              )}
              tag={
                item.active && !item.login
                  ? { label: t('members.groups.newcomers'), tone: 'warning' }
                  : null
              }
              onPress={
                manager || (item.active && item.role === 'student')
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
