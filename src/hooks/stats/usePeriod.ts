import { useState } from 'react';
import {
  addDays,
  weekRange,
  type IsoDate,
} from '../../../domain/common/calendar';
import { useToday } from '../branch/useScope';

export const PERIOD_UNITS = ['day', 'week'] as const;

/** The day or week that a stats screen shows. It follows today until the member steps away. */
export function usePeriod(start?: IsoDate) {
  const today = useToday();
  const [unit, setUnit] = useState<(typeof PERIOD_UNITS)[number]>('day');
  const [chosen, setChosen] = useState(start);
  const date = chosen && chosen < today ? chosen : today;
  const dates = unit === 'day' ? { from: date, to: date } : weekRange(date);
  const goTo = (to: IsoDate) => setChosen(to < today ? to : undefined);
  return {
    unit,
    setUnit,
    date,
    dates,
    isCurrent: dates.to >= today,
    step: (steps: number) =>
      goTo(addDays(date, unit === 'day' ? steps : 7 * steps)),
    openDay(day: IsoDate) {
      setUnit('day');
      goTo(day);
    },
  };
}

export type Period = ReturnType<typeof usePeriod>;
