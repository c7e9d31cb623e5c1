import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { monthOf } from '../common/calendar';
import type { CallSpecs } from '../common/call';
import {
  clockTime,
  documentId,
  isoDate,
  paragraph,
  reasonText,
} from '../common/fields';
import { price } from './money';

export const mealCalls = {
  saveMenu: {
    who: 'teacher',
    input: z.object({
      date: isoDate,
      items: paragraph(200),
      price,
      deadlineDate: isoDate,
      deadlineTime: clockTime,
    }),
  },
  withdrawMenu: { who: 'teacher', input: z.object({ date: isoDate }) },
  orderMeals: {
    who: 'family',
    input: z.object({
      studentId: documentId,
      /** Each with the price that the payer saw. It is only compared with the menu's. */
      meals: z
        .array(z.object({ date: isoDate, price }))
        .min(1)
        .max(31)
        .refine(
          meals =>
            uniqBy(meals, meal => meal.date).length === meals.length &&
            uniqBy(meals, meal => monthOf(meal.date)).length === 1,
          'Expected different dates of one month',
        ),
    }),
    output: z.custom<{ orderId: string; checkoutUrl: string }>(),
  },
  abandonOrder: { who: 'family', input: z.object({ orderId: documentId }) },
  cancelOwnMeals: {
    who: 'family',
    input: z.object({
      orderId: documentId,
      dates: z.array(isoDate).min(1).max(31),
    }),
  },
  refundMeal: {
    who: 'manager',
    input: z.object({ orderId: documentId, date: isoDate, reason: reasonText }),
  },
} satisfies CallSpecs;
