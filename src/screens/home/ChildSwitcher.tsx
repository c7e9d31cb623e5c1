import { uniq } from 'es-toolkit';
import { Chips } from '../../components';
import { useAnnouncementNews, useScope, useSelectStudent } from '../../hooks';
import { useWords } from '../../i18n';
import { givenName } from '../../utils';

/** Shows only to a parent with several children. */
export function ChildSwitcher() {
  const { t } = useWords();
  const { student, students } = useScope();
  const selectStudent = useSelectStudent();
  const { unreadAt } = useAnnouncementNews();
  if (!student || students.length < 2) {
    return null;
  }
  const distinct =
    uniq(students.map(({ name }) => givenName(name))).length ===
    students.length;
  return (
    <Chips
      label={t('home.child')}
      options={students.map(({ id, name, branchId }) => ({
        value: id,
        unread: branchId === student.branchId ? 0 : unreadAt(branchId),
        label: distinct ? givenName(name) : name,
      }))}
      value={student.id}
      onChange={selectStudent}
    />
  );
}
