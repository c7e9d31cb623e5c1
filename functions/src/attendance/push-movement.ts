import { isEqual } from 'es-toolkit';
import type { Tap } from '../../../domain/attendance/model';
import type { Student } from '../../../domain/branch/model';
import { clockTimeAt, MINUTE } from '../../../domain/common/calendar';
import { branchOf, parentIdsOf } from '../branch/lookups';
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

/** Tells the parents that their child has just come or gone. */
export const pushMovement: Trigger<'students'> = async (
  { before, after },
  { now, providers },
) => {
  const [was, is] = [lastMovement(before), lastMovement(after)];
  if (
    !after?.active ||
    !is ||
    isEqual(was, is) ||
    is.at < Math.max(was?.at ?? 0, now - FRESH)
  ) {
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
