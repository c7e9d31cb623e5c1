import { MINUTE } from '../common/calendar';
import type { Correction, Doubt, Session, Tap } from './model';

const DUPLICATE_WINDOW = MINUTE;

export type TapOutcome = 'accepted' | 'duplicate' | 'discarded';
export type Stretch = Omit<Session, 'minutes'>;

/** A tap, or the start or end that a teacher gave to an unfinished session. */
interface Step extends Tap {
  manual?: true;
  /** A manual exit ends only the session that began by this time. */
  endsSessionOf?: number;
}

export const tapKey = ({ direction, at }: Tap) => `${at}${direction}`;

function manualSteps({ before, after, at }: Correction): Step[] {
  if (after && after.outAt === null) {
    return [{ direction: 'in', at: after.inAt, manual: true }];
  }
  if (before && before.outAt === null) {
    return [
      {
        direction: 'out',
        at: Math.max(at, before.inAt),
        manual: true,
        endsSessionOf: before.inAt,
      },
    ];
  }
  return [];
}

/** Walks a day's taps in time order, whatever order they arrived in. */
export function replayTaps(
  taps: Tap[],
  corrections: Correction[],
  closesAt: number,
  now: number,
) {
  const steps: Step[] = [...taps, ...corrections.flatMap(manualSteps)];
  steps.sort((a, b) => a.at - b.at);

  const stretches: Stretch[] = [];
  const doubts: Doubt[] = [];
  const outcomes = new Map<string, TapOutcome>();
  let accepted: Tap | undefined;

  const current = () => {
    const last = stretches.at(-1);
    return last?.status === 'open' ? last : undefined;
  };
  const enter = (inAt: number, source: Stretch['source']) =>
    stretches.push({ inAt, outAt: null, source, status: 'open' });
  const leave = (stretch: Stretch, at: number) => {
    stretch.outAt = Math.min(at, closesAt);
    stretch.status = at > closesAt ? 'autoClosed' : 'closed';
  };

  function takeManual({ direction, at, endsSessionOf = at }: Step) {
    const open = current();
    if (open && open.inAt <= endsSessionOf) {
      leave(open, at);
      accepted = undefined;
    }
    if (direction === 'in') {
      enter(at, 'manual');
      accepted = undefined;
    }
  }

  function takeTap(tap: Tap): TapOutcome {
    const { direction, at } = tap;
    const open = current();
    if (
      accepted?.direction === direction &&
      at - accepted.at <= DUPLICATE_WINDOW
    ) {
      return 'duplicate';
    }
    if (direction === 'out') {
      if (!open) {
        doubts.push({ kind: 'noEntry', at });
        return 'discarded';
      }
      leave(open, at);
    } else if (at >= closesAt) {
      return 'discarded';
    } else if (open) {
      doubts.push({ kind: 'noExit', at });
    } else {
      enter(at, 'terminal');
    }
    accepted = tap;
    return 'accepted';
  }

  while (steps.length > 0) {
    // Of two steps in one second, the one that changes the state goes first.
    const [first, second] = steps;
    const swap =
      second?.at === first?.at &&
      second?.direction === (current() ? 'out' : 'in');
    const step = steps.splice(swap ? 1 : 0, 1)[0]!;
    if (step.manual) {
      takeManual(step);
    } else {
      outcomes.set(tapKey(step), takeTap(step));
    }
  }

  const unfinished = current();
  if (unfinished && now >= closesAt) {
    leave(unfinished, Infinity);
    doubts.push({ kind: 'noExit', at: closesAt });
  }
  return { stretches, doubts, outcomes };
}
