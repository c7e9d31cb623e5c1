import { deskOf } from '../../domain/chat/model';
import { DAY, HOUR } from '../../domain/common/calendar';
import { callAs, contextAt } from '../functions/in-process';
import { writeAnnouncement, writeMessage } from '../functions/owners-writes';
import type { SampleBranch } from './branches';

const NOTICES = [
  {
    title: 'House rules',
    body: 'Phones stay in the lockers, and calls are taken in the lounge.\n\nPlease tap out every time you leave, also for a short break.',
    pinned: true,
  },
  {
    title: 'Mock exam on Saturday',
    body: 'The mock exam starts at 08:40 in the main room. Bring a watch and your own pencils.',
  },
  {
    title: 'New desk lamps in row B',
    body: 'Each lamp has three levels. Tell the desk if yours flickers.',
  },
];

export async function seedConversations(
  { branchId, managerId, teacherId }: SampleBranch,
  parentId: string,
  now: number,
) {
  for (const [index, notice] of NOTICES.entries()) {
    await writeAnnouncement(
      { ...notice, authorId: index ? teacherId : managerId },
      now - (9 - 4 * index) * DAY,
    );
  }
  const roomWith = (otherId: string) =>
    callAs(parentId, 'openRoom', { otherId }, contextAt(now));
  const [homeroom, desk] = [
    await roomWith(teacherId),
    await roomWith(deskOf(branchId)),
  ];
  await writeMessage(
    {
      ...desk,
      senderId: parentId,
      text: 'Minjun has a dentist appointment on Friday and will come at 11.',
    },
    now - DAY,
  );
  await writeMessage(
    { ...homeroom, senderId: parentId, text: 'How did the mock exam go?' },
    now - 2 * HOUR,
  );
  await writeMessage(
    { ...homeroom, senderId: teacherId, text: 'Well! Maths is up 12 points.' },
    now - HOUR,
  );
}
