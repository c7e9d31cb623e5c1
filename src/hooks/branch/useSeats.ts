import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Seat, Student } from '../../../domain/branch/model';
import { seatsFeed } from '../../services';
import { sortedBy } from '../../utils';
import { together } from '../data/together';
import { useLive, type Live } from '../data/useLive';
import { useRoster } from './useRoster';
import { useBranch } from './useScope';

export interface SeatPlace extends Seat {
  student: Student | undefined;
}

/** The branch's seats in order, each with its student. */
export function useSeats(): Live<SeatPlace[]> {
  const seats = useLive(seatsFeed(useBranch().id));
  const roster = useRoster();
  const ordered = useMemo(
    () => sortedBy(seats.data ?? [], ({ label }) => label),
    [seats.data],
  );
  const students = keyBy(roster.data ?? [], ({ id }) => id);
  return together([seats, roster], () =>
    ordered.map(seat => ({ ...seat, student: students[seat.studentId ?? ''] })),
  );
}
