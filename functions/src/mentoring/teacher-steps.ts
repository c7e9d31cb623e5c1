import type { User } from '../../../domain/auth/model';
import { instantAt } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import {
  isCancellable,
  type Appointment,
  type SessionRequest,
} from '../../../domain/mentoring/model';
import { branchOf } from '../branch/lookups';
import type { Handler, MemberContext } from '../common/context';
import {
  changeRequest,
  checkAppointment,
  confirming,
  ending,
} from './requests';

/** Any of the branch's teachers answers a request. A confirmed session is its own teacher's, though a manager may cancel it. */
function checkAnswerable(
  { branchId, status, teacherId }: SessionRequest,
  teacher: User,
  forAnyTeacher = false,
) {
  refuseUnless(branchId === teacher.branchId, 'notFound');
  refuseUnless(
    status === 'requested' ||
      (status === 'confirmed' && (forAnyTeacher || teacherId === teacher.id)),
    'requestChanged',
  );
}

/** A step on a request that the calling teacher may answer. */
const asTeacher = (
  requestId: string,
  { caller, now }: MemberContext,
  decide: Parameters<typeof changeRequest>[3],
) =>
  changeRequest(requestId, 'teacher', now, (request, tx) => {
    checkAnswerable(request, caller);
    return decide(request, tx);
  });

const appointmentWith = ({ id, name }: User, at: number): Appointment => ({
  at,
  teacherId: id,
  teacherName: name,
});

export const confirmSession: Handler<'confirmSession'> = (
  { requestId, at },
  context,
) =>
  asTeacher(requestId, context, (request, tx) => {
    refuseUnless(
      request.status === 'requested' && request.preferredSlots.includes(at),
      'requestChanged',
    );
    return confirming(
      tx,
      request,
      appointmentWith(context.caller, at),
      context.now,
    );
  });

export const proposeTime: Handler<'proposeTime'> = (
  { requestId, date, time },
  context,
) =>
  asTeacher(requestId, context, async (request, tx) => {
    const proposal = appointmentWith(
      context.caller,
      instantAt(date, time, (await branchOf(request)).timezone),
    );
    await checkAppointment(tx, request, proposal, context.now);
    return { proposal: proposal.at === request.confirmedAt ? null : proposal };
  });

export const declineSession: Handler<'declineSession'> = (
  { requestId, reason },
  context,
) =>
  changeRequest(requestId, 'teacher', context.now, request => {
    checkAnswerable(request, context.caller, context.caller.manager);
    refuseUnless(isCancellable(request, context.now), 'tooLateToCancel');
    return {
      ...ending(
        request.status === 'requested' ? 'declined' : 'cancelled',
        'teacher',
      ),
      declineReason: reason,
    };
  });
