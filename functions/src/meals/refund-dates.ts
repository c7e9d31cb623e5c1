import { chunk, uniqBy } from 'es-toolkit';
import type { IsoDate } from '../../../domain/common/calendar';
import type { ChoreOf } from '../../../domain/common/chore';
import type { Context } from '../common/context';
import { eachOrFail } from '../common/each';
import { collection, list, type Transaction } from '../common/store';
import { cancelMeals } from './orders';

/** The orders that hold any of these dates. */
export async function ordersOn(
  branchId: string,
  dates: IsoDate[],
  tx?: Transaction,
) {
  const found = await Promise.all(
    chunk(dates, 30).map(some =>
      list(
        collection('mealOrders')
          .where('branchId', '==', branchId)
          .where('heldDates', 'array-contains-any', some),
        tx,
      ),
    ),
  );
  return uniqBy(found.flat(), ({ id }) => id);
}

export const refundDates = (
  { orderIds, dates, byName }: ChoreOf<'refundDates'>,
  context: Context,
) =>
  eachOrFail('Refunding a withdrawn meal', orderIds, id =>
    cancelMeals(id, dates, { cause: 'withdrawn', byName }, context),
  );
