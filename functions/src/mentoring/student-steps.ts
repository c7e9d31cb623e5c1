import { uniq } from 'es-toolkit';
import type { User } from '../../../domain/auth/model';
import { instantAt } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import {
  isCancellable,
  MAX_OPEN_REQUESTS,
  ONGOING,
  type SessionRequest,
} from '../../../domain/mentoring/model';
import { branchOf } from '../branch/lookups';
import type { Handler } from '../common/context';
import { idFrom } from '../common/ids';
import { doc, newId, read, readExisting, transact } from '../common/store';
import {
  changeRequest,
  checkStart,
  confirming,
  ending,
  ongoingRequests,
} from './requests';

export const requestSession: Handler<'requestSession'> = (
  { slots, requestId, ...wish },
  { caller, now },
) =>
  transact(async tx => {
    const ref = doc(
      'sessionRequests',
      requestId
        ? idFrom(caller.id, requestId, JSON.stringify([wish, slots]))
        : newId(),
    );
    const [earlier, student, branch, ongoing] = await Promise.all([
      read(ref, tx),
      readExisting(doc('students', caller.id), tx),
      branchOf(caller, tx),
      ongoingRequests('studentId', caller.id, tx),
    ]);
    if (!earlier) {
      refuseUnless(
        ongoing.filter(({ status }) => status === 'requested').length <
          MAX_OPEN_REQUESTS,
        'tooManyRequests',
      );
      const starts = slots.map(({ date, time }) =>
        instantAt(date, time, branch.timezone),
      );
      starts.forEach((at, index) =>
        checkStart(at, student, branch, now, `slots.${index}.time`),
      );
      tx.create(ref, {
        ...wish,
        id: ref.id,
        studentId: student.id,
        studentName: student.name,
        branchId: branch.id,
        preferredSlots: uniq(starts),
        status: 'requested',
        confirmedAt: null,
        teacherId: null,
        teacherName: null,
        proposal: null,
        declineReason: null,
        endedBy: null,
        createdAt: now,
        changedAt: now,
        changedBy: 'student',
        dueAt: Math.max(...starts),
      });
    }
    return { requestId: ref.id };
  });

function checkOwn(request: SessionRequest, student: User) {
  refuseUnless(request.studentId === student.id, 'notFound');
  refuseUnless(ONGOING.includes(request.status), 'requestChanged');
}

export const answerProposal: Handler<'answerProposal'> = (
  { requestId, at, accept },
  { caller, now },
) =>
  changeRequest(requestId, 'student', now, (request, tx) => {
    checkOwn(request, caller);
    refuseUnless(request.proposal?.at === at, 'requestChanged');
    return accept
      ? confirming(tx, request, request.proposal, now)
      : { proposal: null };
  });

export const cancelSession: Handler<'cancelSession'> = (
  { requestId },
  { caller, now },
) =>
  changeRequest(requestId, 'student', now, request => {
    checkOwn(request, caller);
    refuseUnless(isCancellable(request, now), 'tooLateToCancel');
    return ending('cancelled', 'student');
  });
