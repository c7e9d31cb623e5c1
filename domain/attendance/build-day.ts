import { isEqual, partition } from 'es-toolkit';
import type { DayFrame } from '../branch/hours';
import { MINUTE, minutesBetween } from '../common/calendar';
import type {
  Attendance,
  Correction,
  Doubt,
  Session,
  Span,
  Tap,
} from './model';
import { replayTaps, type Stretch } from './replay';
import { totalsOf } from './totals';

interface Interval {
  from: number;
  to: number;
}

const intervalOf = (
  { inAt, outAt }: Span,
  correction: Correction,
): Interval => ({
  from: inAt,
  to: outAt ?? Math.max(inAt, correction.at),
});

/** What is left of the stretches once an interval is taken out of them. */
function cutOut(stretches: Stretch[], { from, to }: Interval) {
  return stretches.flatMap(stretch => {
    const end = stretch.outAt ?? Infinity;
    const left: Stretch[] = [];
    if (stretch.inAt < from) {
      left.push(
        end <= from ? stretch : { ...stretch, outAt: from, status: 'closed' },
      );
    }
    if (end > to) {
      left.push({ ...stretch, inAt: Math.max(stretch.inAt, to) });
    }
    return left;
  });
}

/** `sequel` is how a session that the correction left open went on. */
function applyCorrection(
  stretches: Stretch[],
  correction: Correction,
  sequel: Stretch | undefined,
): Stretch[] {
  const { before, after } = correction;
  // A change replaces one session. Others that a late upload reveals within its old span stay.
  const [revealed, replaced] = partition(stretches, ({ inAt }) =>
    Boolean(before && after && inAt > before.inAt + MINUTE),
  );
  const kept = before
    ? [...cutOut(replaced, intervalOf(before, correction)), ...revealed]
    : stretches;
  return after
    ? [
        ...cutOut(kept, intervalOf(after, correction)),
        {
          outAt: after.outAt,
          status: 'closed',
          ...sequel,
          inAt: after.inAt,
          source: 'manual',
        },
      ]
    : kept;
}

function isSettledBy(correction: Correction, doubt: Doubt) {
  const { before, after, settles } = correction;
  const span = after ?? before;
  // "Still in the room" does not say that the student never left it.
  const speaksFor =
    span &&
    (doubt.kind === 'noEntry' || after?.outAt !== null) &&
    intervalOf(span, correction);
  // Teachers type whole minutes, and taps have seconds.
  const slack = doubt.kind === 'noEntry' ? MINUTE : 0;
  return (
    (speaksFor &&
      speaksFor.from <= doubt.at &&
      doubt.at <= speaksFor.to + slack) ||
    settles.some(settled => isEqual(settled, doubt))
  );
}

function attendanceOf(
  first: Session | undefined,
  frame: DayFrame,
  now: number,
): Attendance | null {
  if (first) {
    return first.inAt <= frame.lateAt ? 'onTime' : 'late';
  }
  return now >= frame.closesAt && !frame.closed ? 'absent' : null;
}

export interface DaySources {
  frame: DayFrame;
  taps: Tap[];
  corrections: Correction[];
}

/** One student's day, from its taps and its corrections alone. */
export function buildDay(
  { frame, taps, corrections }: DaySources,
  now: number,
) {
  const replay = replayTaps(taps, corrections, frame.closesAt, now);
  const sessions = corrections
    .reduce(
      (stretches, correction) =>
        applyCorrection(stretches, correction, replay.sequels.get(correction)),
      replay.stretches,
    )
    .sort((a, b) => a.inAt - b.inAt)
    .map((stretch): Session => ({
      ...stretch,
      minutes: minutesBetween(stretch.inAt, stretch.outAt ?? stretch.inAt),
    }));
  const doubts = replay.doubts.filter(
    doubt => !corrections.some(correction => isSettledBy(correction, doubt)),
  );
  return {
    outcomes: replay.outcomes,
    day: {
      sessions,
      doubts,
      needsLook: doubts.length > 0,
      corrected: corrections.some(({ before, after }) => before ?? after),
      attendance: attendanceOf(sessions[0], frame, now),
      ...totalsOf(sessions),
    },
  };
}
