import { compact } from 'es-toolkit';
import { calendarDateAt } from '../../../domain/common/calendar';
import { startOf, type SessionRequest } from '../../../domain/mentoring/model';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { useMember } from '../auth/useSession';
import { useBranch } from '../branch/useScope';

/** A request as its card reads. */
export function useRequestWords(request: SessionRequest) {
  const { t, dateAndTime } = useWords();
  const { timezone } = useBranch(request.branchId);
  const { id: memberId, role } = useMember();
  const { type, subject, status, proposal, endedBy, declineReason } = request;
  const at = startOf(request);
  // A teacher's card lists the preferred times as buttons, and a proposal takes their place.
  const preferred =
    role === 'teacher' || proposal ? [] : request.preferredSlots;
  const times = status === 'requested' ? preferred : [at];
  const tone = (
    {
      requested: 'warning',
      confirmed: 'accent',
      declined: 'danger',
      cancelled: 'muted',
      done: 'muted',
    } as const
  )[status];
  return {
    date: calendarDateAt(at, timezone),
    title: t(`mentoring.named.${type}`, { subject }),
    detail: compact([
      ...times.map(time =>
        dotted(
          dateAndTime(time, timezone),
          request.teacherId !== memberId && request.teacherName,
        ),
      ),
      proposal &&
        t('mentoring.proposedInstead', {
          name: proposal.teacherName,
          time: dateAndTime(proposal.at, timezone),
        }),
      declineReason ??
        (endedBy && status !== 'done' && t(`mentoring.endedBy.${endedBy}`)),
    ]).join('\n'),
    tag: proposal
      ? ({
          label: t(
            role === 'student' ? 'mentoring.yourTurn' : 'mentoring.proposed',
          ),
          tone: 'warning',
        } as const)
      : { label: t(`mentoring.status.${status}`), tone },
  };
}
