import type { Task } from '../../../domain/common/chore';

/** Stores a task with the transaction. It is done straight after the commit, or at `at`. */
export type Afterwards = (task: Task, at?: number) => void;
