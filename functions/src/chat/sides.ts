import { compact } from 'es-toolkit';
import { isJoined } from '../../../domain/auth/model';
import { deskBranch, type Side } from '../../../domain/chat/model';
import { mayChat, mayUseDesk } from '../../../domain/chat/pairs';
import { doc, read, readById } from '../common/store';

/** Two sides as they stand now: their names, whether they may talk, and who reads for each. */
export async function readSides(sideIds: string[]) {
  const branchId = compact(sideIds.map(deskBranch))[0];
  const branch = branchId ? await read(doc('branches', branchId)) : undefined;
  const teacherIds = branch?.teachers.map(({ id }) => id) ?? [];
  const users = await readById('users', [
    ...sideIds.filter(id => !deskBranch(id)),
    ...teacherIds,
  ]);
  const [one, other] = compact(sideIds.map(id => users.get(id)));
  const staffBranchId =
    branchId ?? [one, other].find(user => user?.role === 'teacher')?.branchId;
  const parent = [one, other].find(user => user?.role === 'parent');
  const children = await readById(
    'students',
    (staffBranchId && parent?.studentIds) || [],
  );
  const about = [...children.values()]
    .filter(child => child.branchId === staffBranchId)
    .map(({ name }) => name)
    .join(', ');
  return {
    open: Boolean(
      one &&
      (branch ? mayUseDesk(one, branch.id) : other && mayChat(one, other)),
    ),
    sides: sideIds.map((id): Side =>
      deskBranch(id)
        ? { id, name: branch?.name ?? '', role: 'desk' }
        : {
            id,
            name: users.get(id)?.name ?? '',
            role: users.get(id)?.role ?? 'parent',
            about: id === parent?.id ? about : null,
          },
    ),
    readersOf: (sideId: string) =>
      compact(
        (deskBranch(sideId) ? teacherIds : [sideId]).map(id => users.get(id)),
      ).filter(isJoined),
    /** None between a parent and a child. */
    staffBranch: async () =>
      branch ??
      (staffBranchId ? read(doc('branches', staffBranchId)) : undefined),
  };
}
