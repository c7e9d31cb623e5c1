import { pick } from 'es-toolkit';
import {
  branchDateAt,
  frameOf,
  isClosedOn,
} from '../../../domain/branch/hours';
import {
  withSettings,
  type BranchSettings,
} from '../../../domain/branch/settings';
import { refuseUnless } from '../../../domain/common/refusal';
import { menuIdOf } from '../../../domain/meals/model';
import { isLostToClosing, startOf } from '../../../domain/mentoring/model';
import { transactWithChores } from '../chores';
import type { Handler, MemberContext } from '../common/context';
import { collection, doc, list, type Transaction } from '../common/store';
import { ordersOn } from '../meals/refund-dates';
import { ongoingRequests } from '../mentoring/requests';
import { branchOf } from './lookups';

async function weigh(
  settings: BranchSettings,
  { caller, now }: MemberContext,
  tx?: Transaction,
) {
  const before = await branchOf(caller, tx);
  const branch = withSettings(before, settings, now);
  const today = branchDateAt(branch, now);
  // Once today has closed, its absences are written.
  refuseUnless(
    now < frameOf(branch, today).closesAt ||
      isClosedOn(before, today) === isClosedOn(branch, today),
    'pastDate',
    { date: today },
  );
  const coming = await list(
    collection('mealMenus')
      .where('branchId', '==', branch.id)
      .where('date', '>=', today),
    tx,
  );
  const dates = coming
    .map(({ date }) => date)
    .filter(date => isClosedOn(branch, date));
  return { branch, dates, orders: await ordersOn(branch.id, dates, tx) };
}

export const previewSettings: Handler<'previewSettings'> = async (
  settings,
  context,
) => {
  const { branch, dates, orders } = await weigh(settings, context);
  const requests = await ongoingRequests('branchId', branch.id);
  return {
    meals: dates.map(date => ({
      date,
      orders: orders.filter(({ heldDates }) => heldDates.includes(date)).length,
    })),
    sessions: requests
      .filter(request => isLostToClosing(request, branch))
      .map(request => ({
        at: startOf(request),
        ...pick(request, ['studentName', 'subject']),
      })),
  };
};

export const saveSettings: Handler<'saveSettings'> = (settings, context) =>
  transactWithChores(context, async (tx, afterwards) => {
    const { branch, dates, orders } = await weigh(settings, context, tx);
    tx.set(doc('branches', branch.id), branch);
    dates.forEach(date =>
      tx.delete(doc('mealMenus', menuIdOf(branch.id, date))),
    );
    afterwards({
      kind: 'refundDates',
      byName: context.caller.name,
      orderIds: orders.map(({ id }) => id),
      dates,
    });
    afterwards({ kind: 'releaseClosedTimes', branchId: branch.id });
  });
