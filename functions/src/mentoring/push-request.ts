import { compact, isEqual, without } from 'es-toolkit';
import { calendarDateAt, clockTimeAt } from '../../../domain/common/calendar';
import type { SessionRequest } from '../../../domain/mentoring/model';
import { branchOf, parentIdsOf } from '../branch/lookups';
import type { Trigger } from '../common/trigger';
import { notify } from '../push/notify';

function newsOf(
  before: SessionRequest | undefined,
  { status, confirmedAt, proposal, changedBy }: SessionRequest,
) {
  if (status !== before?.status || confirmedAt !== before.confirmedAt) {
    return status === 'done' ? null : status;
  }
  if (isEqual(proposal, before.proposal)) {
    return null;
  }
  return proposal ? 'proposed' : changedBy === 'student' ? 'kept' : 'retracted';
}

/** The teacher whose proposal a colleague's proposal or confirmation has just replaced. */
function displacedIn(
  before: SessionRequest | undefined,
  { proposal, teacherId }: SessionRequest,
) {
  const answeredBy = proposal?.teacherId ?? teacherId;
  return answeredBy
    ? without(compact([before?.proposal?.teacherId]), answeredBy)
    : [];
}

/** Tells the other side of each change, and both sides of one that the branch made. */
export const pushRequestChange: Trigger<'sessionRequests'> = async (
  { before, after: request },
  { providers },
) => {
  const news = request && newsOf(before, request);
  if (!news) {
    return;
  }
  const { id, studentId, subject, changedBy } = request;
  const [{ teachers, timezone }, parentIds] = await Promise.all([
    branchOf(request),
    parentIdsOf(studentId),
  ]);
  const teacherId = request.teacherId ?? before?.proposal?.teacherId;
  const staff = teachers
    .map(teacher => teacher.id)
    .filter(one => (teacherId ? one === teacherId : changedBy === 'student'));
  const at = request.proposal?.at ?? request.confirmedAt ?? request.createdAt;
  await notify(
    [
      ...(changedBy === 'student' ? [] : [studentId, ...parentIds]),
      ...(changedBy === 'teacher' ? displacedIn(before, request) : staff),
    ],
    {
      cause: [id, news, request.changedAt],
      category: 'mentoring',
      target: { screen: 'Mentoring', id: studentId },
      text: ({ t, date }) => ({
        title: request.studentName,
        body: t(`session.${news}`, {
          subject,
          time: `${date(calendarDateAt(at, timezone))} ${clockTimeAt(at, timezone)}`,
        }),
      }),
    },
    providers,
  );
};
