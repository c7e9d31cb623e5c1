import { z } from 'zod';
import type { CallSpecs } from '../common/call';
import {
  clockTime,
  documentId,
  instant,
  isoDate,
  optional,
  reasonText,
} from '../common/fields';
import { MAX_BATCH } from './door-event';

export const attendanceCalls = {
  correctDay: {
    who: 'teacher',
    input: z.object({
      studentId: documentId,
      date: isoDate,
      kind: z.enum(['confirm', 'add', 'change', 'void']),
      /** The session to change or void, as the teacher saw it. */
      session: z.object({ inAt: instant, outAt: instant.nullable() }).nullish(),
      inTime: optional(clockTime),
      /** Left out while the student is still in the room. */
      outTime: optional(clockTime),
      reason: reasonText,
    }),
  },
  dismissHeldEvents: {
    who: 'teacher',
    input: z.object({ eventIds: z.array(documentId).min(1).max(MAX_BATCH) }),
  },
} satisfies CallSpecs;
