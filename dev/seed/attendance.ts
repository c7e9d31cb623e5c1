import { branchDateAt, frameOf } from '../../domain/branch/hours';
import { addDays, datesIn, MINUTE } from '../../domain/common/calendar';
import { recordEvents } from '../../functions/src/attendance/record-events';
import { branchOf } from '../../functions/src/branch/lookups';
import type { SampleBranch } from './branches';
import { randomSource } from './random';
import { studyDay } from './study-days';

/** Every student's door events from the branch's first day up to now. */
export async function seedAttendance(sample: SampleBranch, now: number) {
  const branch = await branchOf(sample);
  const today = branchDateAt(branch, now);
  const random = randomSource(branch.name);

  const events = datesIn({
    from: branchDateAt(branch, sample.openedAt),
    to: today,
  }).flatMap(date =>
    sample.students.flatMap(({ badge }, index) => {
      const taps =
        random() < 0.07
          ? []
          : studyDay(frameOf(branch, date), random).filter(
              ({ at }) => at < now - 2 * MINUTE,
            );
      const forgetsExit =
        index % 8 === 3 && date === addDays(today, -1 - (index % 3));
      // The first student is left outside, so that a first "tap in" changes Home.
      const waitsOutside =
        index === 0 && date === today && taps.length % 2 === 1;
      return taps
        .slice(0, forgetsExit || waitsOutside ? -1 : undefined)
        .map(tap => ({ ...tap, badge, terminalId: sample.terminalId }));
    }),
  );
  await recordEvents(branch, events, now);
}
