import type { IsoDate } from './calendar';

/** Work that must follow a commit. It is stored with the commit, so that it is done even if the request dies. */
export type Task =
  | {
      kind: 'refundDates';
      orderIds: string[];
      byName: string;
      dates: IsoDate[];
    }
  | { kind: 'releaseTeacher'; userId: string; branchId: string }
  | { kind: 'releaseClosedTimes'; branchId: string }
  | {
      kind: 'releaseStudent';
      studentId: string;
      branchId: string;
      mealsFrom: IsoDate;
      sessionsFromAt: number;
    }
  | { kind: 'moveStudent'; studentId: string }
  | { kind: 'eraseRecords'; studentId: string; branchId: string }
  | { kind: 'dropSignIn'; userId: string }
  | { kind: 'eraseContent'; userId: string };

export type Chore = Task & { id: string; dueAt: number };

export type ChoreOf<Kind extends Task['kind']> = Extract<Chore, { kind: Kind }>;
