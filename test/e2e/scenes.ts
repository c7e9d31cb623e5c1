import { readFileSync } from 'node:fs';
import { originOf } from '../../dev/addresses';
import {
  writeAnnouncement,
  writeMessage,
} from '../../dev/functions/owners-writes';
import {
  addDays,
  addMonths,
  datesIn,
  monthOf,
  monthRange,
} from '../../domain/common/calendar';
import { stored } from '../support/branch';
import { expect } from './fixtures';

// Each scene fills a branch, and gives the member who plays a role in it.

export const LONG =
  '겨울방학 특별 집중 학습 프로그램 운영 안내 and its unusually long English name';

export async function noData(branch, role) {
  const make = {
    guest: () => null,
    student: branch.student,
    parent: async () => branch.parentOf(await branch.enroll()),
    teacher: branch.teacher,
    manager: () => branch.manager,
  };
  return make[role]();
}

async function uploaded(name, mime, body) {
  const response = await fetch(`${originOf('desk')}/media`, {
    method: 'POST',
    headers: { 'content-type': mime },
    body,
  });
  return { name, mime, ...(await response.json()) };
}

async function addMeals(branch, { student, parent }, dates) {
  await Promise.all(
    dates.map((date, index) =>
      branch.menu(date, {
        items: `불고기 덮밥, ${LONG}`,
        price: index < 6 ? 5000 : 12500,
      }),
    ),
  );
  const { checkoutUrl } = await branch.order(
    parent,
    student,
    dates.slice(0, 3),
  );
  await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ choice: 'approve' }),
  });
  await branch.order(parent, student, [dates[3]]);
}

async function addConversations(branch, { parent, teacher }) {
  await writeAnnouncement(
    {
      authorId: teacher.id,
      title: LONG,
      body: `${LONG.repeat(4)}\n\nhttps://example.com/forms/winter-programme`,
      pinned: true,
      attachments: [
        await uploaded(`Timetable ${LONG}.pdf`, 'application/pdf', '%PDF-1.4'),
      ],
    },
    Date.now(),
  );
  const room = await branch.call(parent, 'openRoom', { otherId: teacher.id });
  await writeMessage(
    {
      ...room,
      senderId: parent.id,
      text: `${LONG} ${'w'.repeat(60)} www.example.com`,
    },
    Date.now(),
  );
  for (const attachment of [
    await uploaded(`${LONG}.hwpx`, 'application/hwp+zip', 'report'),
    await uploaded('photo.png', 'image/png', readFileSync('docs/screens.png')),
  ]) {
    await writeMessage(
      { ...room, senderId: teacher.id, text: null, attachment },
      Date.now(),
    );
  }
  await expect
    .poll(async () => (await stored('chatRooms', room.roomId)).unreadBy)
    .toHaveLength(2);
}

export async function longText(branch, role) {
  const lastWeek = addDays(branch.today(), -7);
  const teacher = await branch.teacher('Maximilian Featherstonehaugh 남궁');
  const student = await branch.student({
    name: 'Alexandria-Wilhelmina 황보하늘별님구름',
    seat: 'WINDOW-120',
    homeroomTeacherId: teacher.id,
    email: 'alexandria.wilhelmina.hwangbo@example.com',
    enrolledOn: lastWeek,
  });
  const parent = await branch.parentOf(student, {
    name: 'Bartholomew Montgomery-Hwangbo',
  });
  const members = { student, parent, teacher, manager: branch.manager };
  await branch.link(parent, await branch.enroll({ name: '김서연' }));
  await branch.inviteParent(student);

  await branch.tap(
    student,
    'in 08:50, out 12:05, in 12:55, out 21:00',
    lastWeek,
  );
  await branch.tap(student, 'in 09:10, in 10:00, out 10:20, in 11:00');
  await branch.tap({ badge: '40404040404040404040' }, 'in 09:00');

  const dates = datesIn(
    monthRange(addMonths(monthOf(branch.today()), 1)),
  ).slice(9, 20);
  await addMeals(branch, members, dates);
  await branch.session(student, teacher, '16:00', dates[0]);
  await branch.call(teacher, 'proposeTime', {
    ...(await branch.request(student, ['16:00', '18:00'])),
    date: dates[1],
    time: '19:30',
  });
  await addConversations(branch, members);
  return members[role];
}
