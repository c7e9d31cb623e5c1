import { branchDateAt } from '../../domain/branch/hours';
import { addDays, datesIn, weekdayOf } from '../../domain/common/calendar';
import { branchOf } from '../../functions/src/branch/lookups';
import { callAs, contextAt } from '../functions/in-process';
import type { SampleBranch } from './branches';

const MENUS = [
  'Bulgogi, rice, seaweed soup, kimchi',
  'Curry, rice, pickled radish',
  'Udon, fried dumplings',
  'Bibimbap, bean sprout soup',
  'Cutlet, cabbage salad, miso soup',
  'Stew, rolled omelette, rice',
];

/** Menus from last week to four weeks ahead, less Sundays. Each closes at 18:00 the day before. */
export async function seedMenus(sample: SampleBranch, now: number) {
  const today = branchDateAt(await branchOf(sample), now);
  const dates = datesIn({
    from: addDays(today, -7),
    to: addDays(today, 28),
  }).filter(date => weekdayOf(date) < 7);
  await Promise.all(
    dates.map((date, index) =>
      callAs(
        sample.teacherId,
        'saveMenu',
        {
          date,
          items: MENUS[index % MENUS.length]!,
          price: weekdayOf(date) === 6 ? 6000 : 5000,
          deadlineDate: addDays(date, -1),
          deadlineTime: '18:00',
        },
        contextAt(sample.openedAt),
      ),
    ),
  );
}
