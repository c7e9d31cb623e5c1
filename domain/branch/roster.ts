import { z } from 'zod';
import type { Contact, Role } from '../auth/model';
import { contactFields, optional, personName } from '../common/fields';
import type { Reason, RefusalFacts } from '../common/refusal';
import { badgeNumber, seatLabel } from './fields';

export const MAX_ROSTER_MB = 5;
export const MAX_UNPACKED_MB = 50;
export const MAX_ROSTER_ROWS = 5000;
export const ROWS_A_REQUEST = 100;
export const MAX_PARENTS = 4;

export const rosterEntry = z.object({
  name: personName,
  badge: badgeNumber,
  seat: optional(seatLabel),
  ...contactFields,
  parents: z
    .array(z.object({ name: personName, ...contactFields }))
    .max(MAX_PARENTS),
});

export type RosterEntry = z.output<typeof rosterEntry>;

export type RowVerdict =
  | {
      result: 'new' | 'enrolled';
      invites: (Contact & { name: string; role: Role })[];
    }
  | { result: 'problem'; reason: Reason; facts: RefusalFacts };

export interface ImportRow {
  /** Its number in the spreadsheet. */
  row: number;
  name: string;
  /** Null when it has a problem. */
  entry: RosterEntry | null;
  verdict: RowVerdict;
}

export interface RosterPreview {
  rows: ImportRow[];
  unusedColumns: string[];
}
