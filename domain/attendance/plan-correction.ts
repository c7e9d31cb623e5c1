import { compact, isEqual } from 'es-toolkit';
import { z } from 'zod';
import {
  dayStartsAt,
  frameOf,
  instantOn,
  type Schedule,
} from '../branch/hours';
import { clockTimeAt, MINUTE } from '../common/calendar';
import { refuseUnless } from '../common/refusal';
import { attendanceCalls } from './calls';
import type { Correction, LiveStatus, Span } from './model';

type Wish = z.output<typeof attendanceCalls.correctDay.input>;

/** A typed time has no seconds. Where it names the minute of a known instant, it means that instant. */
const snapped = (at: number, known: (number | null | undefined)[]) =>
  compact(known).find(exact => exact >= at && exact < at + MINUTE) ?? at;

function spanOf(
  { date, inTime, outTime, session }: Wish,
  others: Span[],
  branch: Schedule,
  now: number,
): Span {
  const [IN, OUT] = [{ field: 'inTime' }, { field: 'outTime' }];
  const { closesAt } = frameOf(branch, date);
  refuseUnless(inTime, 'timeNeeded', IN);
  refuseUnless(outTime || now < closesAt, 'timeNeeded', OUT);
  const inAt = snapped(instantOn(branch, date, inTime), [
    session?.inAt,
    ...others.map(other => other.outAt).reverse(),
  ]);
  const outAt = outTime
    ? snapped(instantOn(branch, date, outTime), [
        session?.outAt,
        ...others.map(other => other.inAt),
      ])
    : null;
  refuseUnless(inAt <= now, 'futureTime', IN);
  refuseUnless(
    inAt >= dayStartsAt(branch, date) && inAt < closesAt,
    'afterClosing',
    IN,
  );
  if (outAt !== null) {
    refuseUnless(outAt > inAt, 'timeOrder', OUT);
    refuseUnless(outAt <= now, 'futureTime', OUT);
    refuseUnless(outAt <= closesAt, 'afterClosing', OUT);
  }
  const clash = others.find(
    other =>
      other.inAt < (outAt ?? Infinity) && inAt < (other.outAt ?? Infinity),
  );
  refuseUnless(!clash, 'overlap', {
    time: clash && clockTimeAt(clash.inAt, branch.timezone),
  });
  return { inAt, outAt };
}

/** What a teacher's wish takes out of a day and puts into it. Refuses one that cannot be true. */
export function planCorrection(
  wish: Wish,
  { sessions, doubts }: Pick<LiveStatus, 'sessions' | 'doubts'>,
  branch: Schedule,
  now: number,
): Pick<Correction, 'before' | 'after' | 'settles'> {
  if (wish.kind === 'confirm') {
    refuseUnless(doubts.length > 0, 'dayChanged');
    return { before: null, after: null, settles: doubts };
  }
  const before = (wish.kind !== 'add' && wish.session) || null;
  const others = sessions.filter(
    ({ inAt, outAt }) => !isEqual({ inAt, outAt }, before),
  );
  refuseUnless(
    wish.kind === 'add' || others.length < sessions.length,
    'dayChanged',
  );
  const after = wish.kind === 'void' ? null : spanOf(wish, others, branch, now);
  const end = after?.outAt === null ? after.inAt : (before?.outAt ?? Infinity);
  return {
    before,
    after,
    settles: doubts.filter(
      ({ at }) => before && before.inAt <= at && at <= end,
    ),
  };
}
