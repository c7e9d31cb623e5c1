import { createBranch } from '../../functions/src/branch/create-branch';
import { callAs, contextAt, join } from '../functions/in-process';
import { SAMPLE_PASSWORD as password } from './people';

interface Plan {
  settings: Parameters<typeof createBranch>[0];
  managerLogin: string;
  teacher?: { name: string; login: string };
  studentNames: string[];
}

export async function seedBranch(
  { settings, managerLogin, teacher, studentNames }: Plan,
  openedAt: number,
) {
  const context = contextAt(openedAt);
  const { branchId, code } = await createBranch(settings, openedAt);
  const managerId = await join(
    { code, login: managerLogin, password },
    context,
  );
  const teacherId = teacher
    ? await join(
        {
          ...(await callAs(managerId, 'inviteTeacher', teacher, context)),
          login: teacher.login,
          password,
        },
        context,
      )
    : managerId;
  const terminal = await callAs(
    managerId,
    'addTerminal',
    { name: 'Front door' },
    context,
  );
  const students = await Promise.all(
    studentNames.map((name, index) =>
      callAs(
        teacherId,
        'enrollStudent',
        {
          name,
          badge: String(index + 1).padStart(4, '0'),
          seat: `${'ABC'[Math.floor(index / 12)]}-${String((index % 12) + 1).padStart(2, '0')}`,
          homeroomTeacherId: teacherId,
        },
        context,
      ),
    ),
  );
  return { branchId, managerId, teacherId, students, openedAt, ...terminal };
}

export type SampleBranch = Awaited<ReturnType<typeof seedBranch>>;
