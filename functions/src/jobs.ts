import { closeDays } from './attendance/close-days';
import { finishChores } from './chores';
import type { Context } from './common/context';
import { settleOrders } from './meals/orders';
import { endPastRequests } from './mentoring/lapses';

/** Scheduled work. Each job catches up after missed runs and is safe to run twice. */
export const jobs = {
  closeDays: { schedule: 'every 5 minutes', run: closeDays },
  endPastRequests: { schedule: 'every 5 minutes', run: endPastRequests },
  settleOrders: { schedule: 'every 1 minutes', run: settleOrders },
  finishChores: { schedule: 'every 5 minutes', run: finishChores },
} satisfies Record<
  string,
  { schedule: string; run(context: Context): Promise<void> }
>;
