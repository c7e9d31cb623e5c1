import { keyBy } from 'es-toolkit';
import {
  newcomersAmong,
  type Newcomer,
  type User,
} from '../../../domain/auth/model';
import { matchesSearch, sortedBy } from '../../utils';
import { useDirectory, useRemovedMembers } from '../branch/useDirectory';
import { together } from '../data/together';
import { useAsked } from '../data/useAsked';
import type { Live } from '../data/useLive';

export const MEMBER_GROUPS = [
  'student',
  'parent',
  'teacher',
  'newcomers',
  'removed',
] as const;
export type MemberGroup = (typeof MEMBER_GROUPS)[number];

type Entry = { id: string; name: string; about?: string } & (
  { newcomer: Newcomer } | User
);

/** One group of the branch's people. A search among students, parents or teachers covers all three. */
export function useMemberGroup(
  group: MemberGroup,
  search: string,
): Live<Entry[]> & { loadMore?(): void } {
  const directory = useDirectory();
  const invitations = useAsked('listInvitations', {});
  const removed = useRemovedMembers();

  function newcomers() {
    const members = keyBy(directory.data!, ({ id }) => id);
    return sortedBy(
      newcomersAmong(directory.data!, invitations.data!),
      ({ name }) => name,
    ).map(newcomer => {
      const student = members[newcomer.studentId ?? ''];
      return {
        id: newcomer.memberId,
        name: newcomer.name,
        about: newcomer.role === 'parent' ? student?.name : student?.about,
        newcomer,
      };
    });
  }

  const source: Live<Entry[]> =
    group === 'removed'
      ? removed
      : group === 'newcomers'
        ? together([directory, invitations], newcomers)
        : {
            ...directory,
            data: directory.data?.filter(
              ({ role }) => search || role === group,
            ),
          };
  return {
    ...source,
    data: source.data?.filter(({ name, about }) =>
      matchesSearch(search, name, about),
    ),
  };
}
