import { MINUTE } from '../common/calendar';
import type { Correction, Doubt, Session, Tap } from './model';

const DUPLICATE_WINDOW = MINUTE;

export type TapOutcome = 'accepted' | 'duplicate' | 'discarded';
export type Stretch = Omit<Session, 'minutes'>;

/** A tap, or the moment at which a teacher said that the student was, or was not, in the room. */
interface Step extends Tap {
  correction?: Correction;
}

export const tapKey = ({ direction, at }: Tap) => `${at}${direction}`;

function manualSteps(correction: Correction): Step[] {
  const { kind, before, after } = correction;
  const open = [after, before].find(span => span?.outAt === null);
  return open || kind === 'leave'
    ? [
        {
          direction: open === after ? 'in' : 'out',
          at: Math.max(correction.at, before?.inAt ?? 0),
          correction,
        },
      ]
    : [];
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
  const sequels = new Map<Correction, Stretch>();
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

  function takeManual({ direction, at }: Tap, correction: Correction) {
    const open = current();
    if (
      open &&
      (direction === 'in' ||
        open.source === 'manual' ||
        open.inAt <= (correction.before?.inAt ?? at))
    ) {
      leave(open, at);
      accepted = undefined;
    }
    if (direction === 'in') {
      enter(at, 'manual');
      sequels.set(correction, current()!);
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
      !first?.correction &&
      !second?.correction &&
      second?.direction === (current() ? 'out' : 'in');
    const step = steps.splice(swap ? 1 : 0, 1)[0]!;
    if (step.correction) {
      takeManual(step, step.correction);
    } else {
      outcomes.set(tapKey(step), takeTap(step));
    }
  }

  const unfinished = current();
  if (unfinished && now >= closesAt) {
    leave(unfinished, Infinity);
    doubts.push({ kind: 'noExit', at: closesAt, inAt: unfinished.inAt });
  }
  return {
    stretches: stretches.filter(({ source }) => source === 'terminal'),
    sequels,
    doubts,
    outcomes,
  };
}
