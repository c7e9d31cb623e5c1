import { branchDateAt, instantOn } from '../../domain/branch/hours';
import { addDays, type IsoDate } from '../../domain/common/calendar';
import type { SessionRequest } from '../../domain/mentoring/model';
import { branchOf } from '../../functions/src/branch/lookups';
import { callAs, contextAt } from '../functions/in-process';
import type { SampleBranch } from './branches';

export async function seedMentoring(sample: SampleBranch, now: number) {
  const branch = await branchOf(sample);
  const context = contextAt(now);
  const inDays = (days: number) => addDays(branchDateAt(branch, now), days);
  const request = (
    type: SessionRequest['type'],
    subject: string,
    date: IsoDate,
  ) =>
    callAs(
      sample.students[0]!.studentId,
      'requestSession',
      {
        type,
        subject,
        slots: ['16:00', '19:30'].map(time => ({ date, time })),
      },
      context,
    );
  await callAs(
    sample.teacherId,
    'confirmSession',
    {
      ...(await request('mentoring', 'Maths', inDays(2))),
      at: instantOn(branch, inDays(2), '16:00'),
    },
    context,
  );
  await request('clinic', 'English', inDays(5));
}
