import { compact, keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { membersFeed, removedMembersFeed, rosterFeed } from '../../services';
import { sortedBy } from '../../utils';
import { useMember } from '../auth/useSession';
import { together } from '../data/together';
import { useLive } from '../data/useLive';
import { usePaged } from '../data/usePaged';
import { useBranch } from './useScope';

/** Everyone at a teacher's branch by name, each with a seat or their children's names. Families get nothing. */
export function useDirectory() {
  const { role, branchId } = useMember();
  const teaches = role === 'teacher';
  const members = useLive(teaches ? membersFeed(branchId) : null, {
    keep: false,
  });
  const roster = useLive(teaches ? rosterFeed(branchId) : null);
  const entries = useMemo(() => {
    const students = keyBy(roster.data ?? [], ({ id }) => id);
    return sortedBy(members.data ?? [], ({ name }) => name).map(member => ({
      ...member,
      about: compact(
        member.studentIds.map(
          id => students[id]?.[member.role === 'parent' ? 'name' : 'seat'],
        ),
      ).join(', '),
    }));
  }, [members.data, roster.data]);
  return together([members, roster], () => entries);
}

/** The latest to leave first. */
export function useRemovedMembers() {
  const { id } = useBranch();
  return usePaged(limit => removedMembersFeed(id, limit), { keep: false });
}
