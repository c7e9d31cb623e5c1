import { closeDays } from './attendance/close-days';
import type { Context } from './common/context';

/** Scheduled work. Each job catches up after missed runs and is safe to run twice. */
export const jobs = {
  closeDays: { schedule: 'every 5 minutes', run: closeDays },
} satisfies Record<
  string,
  { schedule: string; run(context: Context): Promise<void> }
>;
