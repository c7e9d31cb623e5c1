import { isEqual } from 'es-toolkit';
import { dailyStatId, type Tap } from '../../../domain/attendance/model';
import type { Student } from '../../../domain/branch/model';
import { clockTimeAt, MINUTE } from '../../../domain/common/calendar';
import { branchOf, parentIdsOf } from '../branch/lookups';
import { doc, read } from '../common/store';
import type { Trigger } from '../common/trigger';
import { notify } from '../push/notify';

const FRESH = 10 * MINUTE;

function lastMovement(student: Student | undefined): Tap | undefined {
  const session = student?.live?.sessions.at(-1);
  return (
    session &&
    (session.status === 'closed'
      ? { direction: 'out', at: session.outAt! }
      : { direction: 'in', at: session.inAt })
  );
}

/** A session ends at closing, so the time of a later exit is only among the day's taps. */
async function exitAfterClosing({ id, live }: Student) {
  const closesAt = live?.frame.closesAt;
  if (
    live?.sessions.at(-1)?.status !== 'autoClosed' ||
    live.doubts.some(({ at }) => at === closesAt)
  ) {
    return undefined;
  }
  const day = await read(doc('dailyStats', dailyStatId(id, live.date)));
  return day?.taps.find(
    ({ direction, at }) => direction === 'out' && at > closesAt!,
  );
}

/** Tells the parents that their child has just come or gone. */
export const pushMovement: Trigger<'students'> = async (
  { before, after },
  { now, providers },
) => {
  if (!after?.active) {
    return;
  }
  const was = lastMovement(before);
  const is = (await exitAfterClosing(after)) ?? lastMovement(after);
  if (!is || isEqual(was, is) || is.at < Math.max(was?.at ?? 0, now - FRESH)) {
    return;
  }
  const [branch, parentIds] = await Promise.all([
    branchOf(after),
    parentIdsOf(after.id),
  ]);
  await notify(
    parentIds,
    {
      cause: [after.id, is.direction, is.at],
      category: 'attendance',
      target: { screen: 'Home', id: after.id },
      text: ({ t }) => ({
        title: after.name,
        body: t(is.direction, {
          branch: branch.name,
          time: clockTimeAt(is.at, branch.timezone),
        }),
      }),
    },
    providers,
  );
};
