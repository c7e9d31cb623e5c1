import type { IsoDate } from './calendar';

/** Work that must follow a commit. It is stored with the commit, so that it is done even if the request dies. */
export type Task = {
  kind: 'refundDates';
  orderIds: string[];
  dates: IsoDate[];
};

export type Chore = Task & { id: string; createdAt: number; dueAt: number };

export type ChoreOf<Kind extends Task['kind']> = Extract<Chore, { kind: Kind }>;
