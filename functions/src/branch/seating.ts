import { seatRange } from '../../../domain/branch/seat-range';
import { refuseUnless } from '../../../domain/common/refusal';
import type { Handler } from '../common/context';
import { doc, patch, readById, transact } from '../common/store';
import { studentOf } from './lookups';
import { emptySeat, readSeat } from './seats';

export const addSeats: Handler<'addSeats'> = (ends, { caller }) =>
  transact(async tx => {
    const seats = seatRange(ends).map(label =>
      emptySeat(caller.branchId, label),
    );
    const existing = await readById(
      'seats',
      seats.map(({ id }) => id),
      tx,
    );
    seats
      .filter(({ id }) => !existing.has(id))
      .forEach(seat => tx.create(doc('seats', seat.id), seat));
  });

export const removeSeat: Handler<'removeSeat'> = ({ seat }, { caller }) =>
  transact(async tx => {
    const { id, studentId } = await readSeat(tx, caller.branchId, seat);
    refuseUnless(!studentId, 'seatTaken', { seat });
    tx.delete(doc('seats', id));
  });

export const assignSeat: Handler<'assignSeat'> = (
  { seat: label, studentId, occupantId },
  { caller },
) =>
  transact(async tx => {
    const [seat, student] = await Promise.all([
      readSeat(tx, caller.branchId, label),
      studentId ? studentOf(caller, studentId, tx) : null,
    ]);
    refuseUnless(seat.studentId === occupantId, 'seatChanged', { seat: label });
    const sit = (sitterId: string | null, at: string | null) => {
      if (sitterId) {
        patch(tx, doc('students', sitterId), { seat: at });
      }
      if (at) {
        const place = emptySeat(caller.branchId, at);
        tx.set(doc('seats', place.id), { ...place, studentId: sitterId });
      }
    };
    sit(occupantId, student?.seat ?? null);
    sit(studentId, label);
  });
