import type { ChoreOf } from '../../../domain/common/chore';
import {
  endOf,
  isLostToClosing,
  isOpenFor,
  ONGOING,
  type SessionRequest,
} from '../../../domain/mentoring/model';
import { branchOf } from '../branch/lookups';
import type { Context } from '../common/context';
import { eachOrFail } from '../common/each';
import { listDue } from '../common/store';
import {
  changeRequest,
  ending,
  ongoingRequests,
  type RequestChange,
} from './requests';

/** Lets the branch change each of these requests, as it stands when its turn comes. */
const review = (
  requests: SessionRequest[],
  now: number,
  decide: (request: SessionRequest) => RequestChange | null,
) =>
  eachOrFail('Ending a request', requests.filter(decide), ({ id }) =>
    changeRequest(id, 'branch', now, request => {
      const change = ONGOING.includes(request.status) ? decide(request) : null;
      // One whose time is up ends for that reason, whatever else has happened.
      return change && endOf(request) <= now
        ? ending(request.status === 'confirmed' ? 'done' : 'declined', 'time')
        : change;
    }),
  );

/** Marks finished sessions done, and declines requests whose times have all passed. */
export const endPastRequests = async ({ now }: Context) =>
  review(await listDue('sessionRequests', now), now, ({ dueAt }) =>
    dueAt! > now ? null : { proposal: null },
  );

export const releaseTeacher = async (
  { userId, branchId }: ChoreOf<'releaseTeacher'>,
  { now }: Context,
) =>
  review(
    await ongoingRequests('branchId', branchId),
    now,
    ({ teacherId, proposal }) => {
      if (teacherId === userId) {
        return ending('cancelled', 'teacherLeft');
      }
      return proposal?.teacherId === userId ? { proposal: null } : null;
    },
  );

export const cancelRequestsOf = async (
  studentId: string,
  now: number,
  isLost: (request: SessionRequest) => boolean,
) =>
  review(await ongoingRequests('studentId', studentId), now, request =>
    isLost(request) ? ending('cancelled', 'studentLeft') : null,
  );

export async function releaseClosedTimes(
  chore: ChoreOf<'releaseClosedTimes'>,
  { now }: Context,
) {
  const branch = await branchOf(chore);
  await review(await ongoingRequests('branchId', branch.id), now, request => {
    if (isLostToClosing(request, branch)) {
      return ending('cancelled', 'branchClosed');
    }
    return request.proposal && !isOpenFor(branch, request.proposal.at)
      ? { proposal: null }
      : null;
  });
}
