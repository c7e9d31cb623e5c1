import { sortBy } from 'es-toolkit';
import { isJoined } from '../../../domain/auth/model';
import type { Person } from '../../../domain/branch/model';
import { deskOf, type Side } from '../../../domain/chat/model';
import { linksFeed } from '../../services';
import { useMember } from '../auth/useSession';
import { useDirectory } from '../branch/useDirectory';
import { useScope } from '../branch/useScope';
import { useLive, type Live } from '../data/useLive';

/** Whom the member can start a chat with. */
export function useContacts(): Live<Side[]> {
  const member = useMember();
  const { branch, student, students } = useScope();
  const teaches = member.role === 'teacher';
  const directory = useDirectory();
  const links = useLive(
    member.role === 'student' ? linksFeed({ studentId: member.id }) : null,
  );
  if (teaches) {
    return {
      ...directory,
      data: directory.data?.filter(
        other => other.id !== member.id && isJoined(other),
      ),
    };
  }
  const as =
    (role: Side['role']) =>
    ({ id, name }: Person) => ({ id, name, role });
  return {
    ...links,
    data: [
      ...(student?.active
        ? [
            as('desk')({ id: deskOf(branch.id), name: branch.name }),
            ...sortBy(branch.teachers, [
              ({ id }) => id !== student.homeroomTeacherId,
            ]).map(as('teacher')),
          ]
        : []),
      ...students
        .filter(({ id, active }) => active && id !== member.id)
        .map(as('student')),
      ...(links.data ?? []).map(link =>
        as('parent')({ id: link.parentId, name: link.parentName }),
      ),
    ],
  };
}
