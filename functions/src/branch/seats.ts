import type { Seat, Student } from '../../../domain/branch/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { idFrom } from '../common/ids';
import { doc, read, type Transaction } from '../common/store';

export const emptySeat = (branchId: string, label: string): Seat => ({
  id: idFrom(branchId, label),
  branchId,
  label,
  studentId: null,
});

/** A label that the branch does not have yet gives a new, empty seat. */
export async function readSeat(
  tx: Transaction,
  branchId: string,
  label: string,
) {
  const empty = emptySeat(branchId, label);
  return (await read(doc('seats', empty.id), tx)) ?? empty;
}

export function giveSeat(tx: Transaction, seat: Seat, studentId: string) {
  refuseUnless(seat.studentId === null, 'seatTaken', {
    field: 'seat',
    seat: seat.label,
  });
  tx.set(doc('seats', seat.id), { ...seat, studentId });
}

export function freeSeat(tx: Transaction, { branchId, seat }: Student) {
  if (seat) {
    const empty = emptySeat(branchId, seat);
    tx.set(doc('seats', empty.id), empty);
  }
}
