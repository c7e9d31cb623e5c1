import { branchDateAt, isClosedOn } from '../../../domain/branch/hours';
import { instantAt } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import { menuIdOf } from '../../../domain/meals/model';
import { branchOf } from '../branch/lookups';
import { transactWithChores } from '../chores';
import type { Handler } from '../common/context';
import { doc, read, transact } from '../common/store';
import { ordersOn } from './refund-dates';

export const saveMenu: Handler<'saveMenu'> = (
  { date, items, price, deadlineDate, deadlineTime },
  { caller, now },
) =>
  transact(async tx => {
    const ref = doc('mealMenus', menuIdOf(caller.branchId, date));
    const [branch, existing] = await Promise.all([
      branchOf(caller, tx),
      read(ref, tx),
    ]);
    const orderDeadline = instantAt(
      deadlineDate,
      deadlineTime,
      branch.timezone,
    );
    refuseUnless(date >= branchDateAt(branch, now), 'pastDate', {
      field: 'date',
      date,
    });
    refuseUnless(!isClosedOn(branch, date), 'closedThen', {
      field: 'date',
      date,
    });
    refuseUnless(deadlineDate <= date, 'deadlineAfterMeal', {
      field: 'deadlineDate',
    });
    refuseUnless(existing || orderDeadline > now, 'deadlineInPast', {
      field: 'deadlineDate',
    });
    const reopens =
      existing && existing.orderDeadline <= now && now < orderDeadline;
    refuseUnless(
      !reopens || caller.manager || date > branchDateAt(branch, now),
      'deadlinePassed',
      { field: 'deadlineDate', date },
    );
    tx.set(ref, {
      id: ref.id,
      branchId: branch.id,
      date,
      items,
      price,
      orderDeadline,
    });
  });

export const withdrawMenu: Handler<'withdrawMenu'> = ({ date }, context) =>
  transactWithChores(context, async (tx, afterwards) => {
    const { caller, now } = context;
    const ref = doc('mealMenus', menuIdOf(caller.branchId, date));
    const [branch, menu, orders] = await Promise.all([
      branchOf(caller),
      read(ref, tx),
      ordersOn(caller.branchId, [date], tx),
    ]);
    const today = branchDateAt(branch, now);
    refuseUnless(menu, 'noMenu', { date });
    refuseUnless(date >= today, 'pastDate', { date });
    // Today's meal may have been eaten, so after its deadline it takes a manager's reason to give the money back.
    refuseUnless(date > today || now < menu.orderDeadline, 'deadlinePassed', {
      date,
    });
    tx.delete(ref);
    afterwards({
      kind: 'refundDates',
      orderIds: orders.map(({ id }) => id),
      dates: [date],
      byName: caller.name,
    });
  });
