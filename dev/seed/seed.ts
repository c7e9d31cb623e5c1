import { range } from 'es-toolkit';
import moment from 'moment-timezone';
import { DAY } from '../../domain/common/calendar';
import { closeDays } from '../../functions/src/attendance/close-days';
import { callAs, contextAt, join } from '../functions/in-process';
import { seedAttendance } from './attendance';
import { seedBranch, type SampleBranch } from './branches';
import { seedConversations } from './conversations';
import { seedMenus } from './meals';
import { seedMentoring } from './mentoring';
import { SAMPLE_PASSWORD as password, studentName } from './people';

/** Two branches with four weeks behind them, made by the real server code. */
export async function seed(now: number, timezone = moment.tz.guess()) {
  const openedAt = now - 28 * DAY;
  const then = contextAt(openedAt);
  const hours = { openTime: '08:00', lateAfter: '09:00' };
  const [riverside, hillside] = await Promise.all([
    seedBranch(
      {
        settings: {
          ...hours,
          name: 'Riverside branch',
          timezone,
          manager: 'Eunji Han',
        },
        managerLogin: 'manager',
        teacher: { name: 'Jiho Park', login: 'teacher' },
        studentNames: ['Minjun Kim', ...range(23).map(studentName)],
      },
      openedAt,
    ),
    seedBranch(
      {
        settings: {
          ...hours,
          closeTime: '22:00',
          name: 'Hillside branch',
          timezone: 'Asia/Seoul',
          manager: 'Taeho Moon',
        },
        managerLogin: 'hillside',
        studentNames: [
          'Seoyeon Kim',
          '박지후',
          '이서준',
          '최하린',
          '정도현',
          '강예은',
          '윤시아',
          '남궁민',
        ],
      },
      openedAt,
    ),
  ]);

  const inviteParent = ({ teacherId, students }: SampleBranch) =>
    callAs(
      teacherId,
      'inviteParent',
      {
        studentId: students[0]!.studentId,
        name: 'Hana Lee',
        email: 'hana@example.com',
      },
      then,
    );
  await join(
    { code: riverside.students[0]!.code, login: 'student', password },
    then,
  );
  const parentId = await join(
    { ...(await inviteParent(riverside)), login: 'parent', password },
    then,
  );
  await callAs(parentId, 'addChild', await inviteParent(hillside), then);

  await Promise.all(
    [riverside, hillside].flatMap(branch => [
      seedAttendance(branch, now),
      seedMenus(branch, now),
    ]),
  );
  await closeDays(contextAt(now));
  await seedMentoring(riverside, now);
  await seedConversations(riverside, parentId, now);
  return { branchId: riverside.branchId, terminalKey: riverside.key };
}
