import type { Attendance } from '../../../domain/attendance/model';
import type { Whereabouts } from '../../../domain/attendance/presence';
import type { Tone } from '../../themes';

export const WHEREABOUTS_TONE: Record<Whereabouts, Tone> = {
  in: 'accent',
  out: 'muted',
  notArrived: 'danger',
};

export const ATTENDANCE_TONE: Record<Attendance, Tone> = {
  onTime: 'accent',
  late: 'warning',
  absent: 'danger',
};
