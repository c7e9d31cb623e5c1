import { z } from 'zod';
import type { CallSpecs } from '../common/call';
import {
  clockTime,
  documentId,
  instant,
  isoDate,
  line,
  optional,
  paragraph,
  reasonText,
} from '../common/fields';
import { MAX_SLOTS, SESSION_TYPES } from './model';

/** On the branch's clock. */
const slot = z.object({ date: isoDate, time: clockTime });
const request = z.object({ requestId: documentId });

export const mentoringCalls = {
  requestSession: {
    who: 'student',
    input: z.object({
      type: z.enum(SESSION_TYPES),
      subject: line(60),
      slots: z.array(slot).min(1).max(MAX_SLOTS),
      note: optional(paragraph(500)),
      /** The same id again gives the same request. */
      requestId: optional(documentId),
    }),
    output: z.custom<{ requestId: string }>(),
  },
  answerProposal: {
    who: 'student',
    input: request.extend({ at: instant, accept: z.boolean() }),
  },
  cancelSession: { who: 'student', input: request },
  confirmSession: { who: 'teacher', input: request.extend({ at: instant }) },
  proposeTime: { who: 'teacher', input: request.extend(slot.shape) },
  /** Declines a request, or cancels a confirmed session. */
  declineSession: {
    who: 'teacher',
    input: request.extend({ reason: reasonText }),
  },
} satisfies CallSpecs;
