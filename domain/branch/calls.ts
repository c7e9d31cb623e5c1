import { z } from 'zod';
import type { IssuedCode } from '../auth/model';
import type { CallSpecs } from '../common/call';
import {
  contactFields,
  documentId,
  isoDate,
  line,
  optional,
  personName,
} from '../common/fields';

export const badgeNumber = line(32);
export const seatLabel = line(12).toUpperCase();

const issuedCode = z.custom<IssuedCode>();

export const branchCalls = {
  enrollStudent: {
    who: 'teacher',
    input: z.object({
      name: personName,
      badge: optional(badgeNumber),
      seat: optional(seatLabel),
      homeroomTeacherId: optional(documentId),
      enrolledOn: optional(isoDate),
      ...contactFields,
      /** The same id again gives the same student, so a retry doubles nobody. */
      requestId: optional(documentId),
    }),
    output: z.custom<IssuedCode & { studentId: string; badge: string }>(),
  },
  inviteParent: {
    who: 'teacher',
    input: z.object({
      studentId: documentId,
      name: personName,
      ...contactFields,
    }),
    output: issuedCode,
  },
  inviteTeacher: {
    who: 'manager',
    input: z.object({ name: personName, ...contactFields }),
    output: issuedCode,
  },
  addTerminal: {
    who: 'manager',
    input: z.object({ name: line(40) }),
    output: z.custom<{ terminalId: string; key: string }>(),
  },
} satisfies CallSpecs;
