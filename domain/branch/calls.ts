import { z } from 'zod';
import type { IssuedCode, OpenInvitation } from '../auth/model';
import type { CallSpecs } from '../common/call';
import {
  contactFields,
  documentId,
  isoDate,
  LANGUAGES,
  line,
  optional,
  personName,
  problem,
} from '../common/fields';
import { badgeNumber, seatLabel } from './fields';
import type { Person } from './model';
import {
  rosterEntry,
  ROWS_A_REQUEST,
  type RosterPreview,
  type RowVerdict,
} from './roster';
import { seatRange } from './seat-range';
import { branchSettings, type Losses } from './settings';

const member = z.object({ memberId: documentId });
const student = z.object({ studentId: documentId });
const terminal = z.object({ terminalId: documentId });
const language = z.enum(LANGUAGES);
const report = {
  input: z.object({
    month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/),
    language,
  }),
  output: z.custom<{ name: string; base64: string }>(),
};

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
  replaceTerminalKey: {
    who: 'manager',
    input: terminal,
    output: z.custom<{ key: string }>(),
  },
  switchTerminal: {
    who: 'manager',
    input: terminal.extend({ enabled: z.boolean() }),
  },

  previewSettings: {
    who: 'manager',
    input: branchSettings,
    output: z.custom<Losses>(),
  },
  saveSettings: { who: 'manager', input: branchSettings },

  listInvitations: {
    who: 'teacher',
    input: z.object({ studentId: optional(documentId) }),
    output: z.custom<OpenInvitation[]>(),
  },
  resendInvitation: {
    who: 'teacher',
    input: member.extend(contactFields),
    output: issuedCode,
  },
  cancelInvitation: { who: 'teacher', input: member },
  saveStudent: {
    who: 'teacher',
    input: student.extend({
      name: personName,
      badge: badgeNumber,
      seat: optional(seatLabel),
      homeroomTeacherId: optional(documentId),
    }),
  },
  assignHeldBadge: {
    who: 'teacher',
    input: student.extend({ eventId: documentId }),
  },
  setManager: {
    who: 'manager',
    input: member.extend({ manager: z.boolean() }),
  },
  unlinkParent: {
    who: 'manager',
    input: student.extend({ parentId: documentId }),
  },
  removeMember: { who: 'manager', input: member },
  eraseMember: { who: 'manager', input: member },
  listBranches: {
    who: 'manager',
    input: z.object({}),
    output: z.custom<Person[]>(),
  },
  transferStudent: {
    who: 'manager',
    input: student.extend({ branchId: documentId }),
  },

  addSeats: {
    who: 'teacher',
    input: z
      .object({ from: seatLabel, to: seatLabel })
      .refine(ends => seatRange(ends).length > 0, problem('seats', 'to')),
  },
  /** Whoever sits there gets the student's old seat. With no student, the seat is freed. */
  assignSeat: {
    who: 'teacher',
    input: z.object({
      seat: seatLabel,
      studentId: optional(documentId),
      /** As the teacher saw it. */ occupantId: optional(documentId),
    }),
  },
  removeSeat: { who: 'teacher', input: z.object({ seat: seatLabel }) },

  previewRoster: {
    who: 'teacher',
    input: z.object({
      fileName: z.string().max(255),
      base64: z.string(),
      language,
    }),
    output: z.custom<RosterPreview>(),
  },
  importRoster: {
    who: 'teacher',
    input: z.object({
      entries: z.array(rosterEntry).min(1).max(ROWS_A_REQUEST),
    }),
    output: z.custom<{
      verdicts: RowVerdict[];
      codesSent: number;
      codesUnsent: number;
    }>(),
  },
  attendanceReport: { who: 'teacher', ...report },
  mealsReport: { who: 'manager', ...report },
} satisfies CallSpecs;
