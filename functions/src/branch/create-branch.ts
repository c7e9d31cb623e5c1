import moment from 'moment-timezone';
import { z } from 'zod';
import {
  branchDateAt,
  closingMark,
  DEFAULT_CLOSE_TIME,
  frameOf,
  hoursAreInOrder,
} from '../../../domain/branch/hours';
import { addDays } from '../../../domain/common/calendar';
import {
  clockTime,
  line,
  personName,
  problem,
} from '../../../domain/common/fields';
import { issueInvitation, OPERATOR } from '../auth/invitations';
import { doc, newId, transact } from '../common/store';
import { checked } from '../common/validation';

const newBranch = z
  .object({
    name: line(60),
    timezone: z
      .string()
      .overwrite(name => moment.tz.zone(name)?.name ?? '')
      .refine(Boolean, problem('timezone')),
    openTime: clockTime,
    lateAfter: clockTime,
    closeTime: clockTime.default(DEFAULT_CLOSE_TIME),
    currency: z
      .string()
      .toUpperCase()
      .refine(
        code => Intl.supportedValuesOf('currency').includes(code),
        problem('currency'),
      )
      .default('KRW'),
    manager: personName,
  })
  .refine(hoursAreInOrder, {
    path: ['lateAfter'],
    error:
      'Expected opening, then the late time, then closing, which is 04:59 at the latest',
  });

/** Makes a branch, and gives its first manager's invitation code. */
export async function createBranch(
  input: Partial<z.input<typeof newBranch>>,
  now: number,
) {
  const { manager, ...settings } = checked(newBranch, input);
  const branch = {
    ...settings,
    id: newId(),
    closedWeekdays: [],
    closedDates: [],
    pastHours: [],
    teachers: [],
  };
  const today = branchDateAt(branch, now);
  const lastClosed =
    now < frameOf(branch, today).closesAt ? addDays(today, -1) : today;
  return transact(async tx => {
    tx.create(doc('branches', branch.id), {
      ...branch,
      ...closingMark(branch, lastClosed),
    });
    const { code } = issueInvitation(
      tx,
      {
        role: 'teacher',
        manager: true,
        name: manager,
        branchId: branch.id,
        studentId: null,
        memberId: newId(),
        email: null,
        phone: null,
      },
      OPERATOR,
      now,
    );
    return { branchId: branch.id, code };
  });
}
