import { partition, sortBy } from 'es-toolkit';
import { startOf } from '../../../domain/mentoring/model';
import {
  ongoingRequestsFeed,
  pastRequestsFeed,
  type RequestOwner,
} from '../../services';
import { useMember } from '../auth/useSession';
import { useScope } from '../branch/useScope';
import { useLive } from '../data/useLive';
import { usePaged } from '../data/usePaged';

function useOwner(): RequestOwner {
  const { branch, student } = useScope();
  return useMember().role !== 'teacher' && student
    ? ['studentId', '==', student.id]
    : ['branchId', '==', branch.id];
}

/** The student's, or for a teacher the branch's, soonest first.  */
export function useOngoingRequests() {
  const { role } = useMember();
  const live = useLive(ongoingRequestsFeed(useOwner()));
  const [requested, confirmed] = partition(
    sortBy(live.data ?? [], [startOf]),
    ({ status }) => status === 'requested',
  );
  return {
    ...live,
    requested,
    confirmed,
    /** How many wait for this member's answer. */
    waiting: {
      teacher: requested.filter(({ proposal }) => !proposal),
      student: (live.data ?? []).filter(({ proposal }) => proposal),
      parent: [],
    }[role].length,
  };
}

export function usePastRequests() {
  const owner = useOwner();
  return usePaged(limit => pastRequestsFeed(owner, limit));
}
