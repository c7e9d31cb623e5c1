import type { DoorEvent } from '../../../domain/attendance/door-event';
import { branchDateAt, type Schedule } from '../../../domain/branch/hours';
import type { Branch } from '../../../domain/branch/model';
import type { StudentDay } from './day-book';

// What this instance has seen. It only says what to fetch early, and decides nothing.
const schedules = new Map<string, Schedule>();
const holders = new Map<string, string>();

export function noteHolder(branch: Branch, badge: string, studentId: string) {
  schedules.set(branch.id, branch);
  holders.set(`${branch.id} ${badge}`, studentId);
}

/** The day that an event will touch, if its badge has been seen and has not changed hands. */
export function likelyDay(
  branchId: string,
  { badge, at }: DoorEvent,
): StudentDay | null {
  const studentId = holders.get(`${branchId} ${badge}`);
  return studentId
    ? { studentId, date: branchDateAt(schedules.get(branchId)!, at) }
    : null;
}
