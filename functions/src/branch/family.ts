import { compact, difference, partition, uniq } from 'es-toolkit';
import {
  parentLinkId,
  type Invitation,
  type User,
} from '../../../domain/auth/model';
import type { Student } from '../../../domain/branch/model';
import { refuseUnless } from '../../../domain/common/refusal';
import { cancelInvitations, unusedInvitations } from '../auth/invitations';
import {
  doc,
  patch,
  readById,
  readExisting,
  type Transaction,
} from '../common/store';
import { linksOf } from './lookups';

/** A parent as their children make them: a member of each enrolled child's branch. */
export function withChildren(parent: User, children: Student[]): User {
  const branchesOf = (some: Student[]) =>
    uniq(some.map(({ branchId }) => branchId));
  const branchIds = branchesOf(children.filter(({ active }) => active));
  return {
    ...parent,
    studentIds: children.map(({ id }) => id),
    branchId: branchIds[0] ?? parent.branchId,
    branchIds,
    formerBranchIds: difference(branchesOf(children), branchIds),
  };
}

export const childrenOf = async ({ studentIds }: User, tx: Transaction) => [
  ...(await readById('students', studentIds, tx)).values(),
];

/**
 * Reads a student's parents, links and unused codes. Gives a function that
 * brings them in step with what the student has become, or with null their erasure.
 */
export async function openFamily(tx: Transaction, studentId: string) {
  const [links, invitations] = await Promise.all([
    linksOf(studentId, tx),
    unusedInvitations('studentId', studentId, tx),
  ]);
  const parents = [
    ...(
      await readById(
        'users',
        links.map(({ parentId }) => parentId),
        tx,
      )
    ).values(),
  ];
  const children = await Promise.all(
    parents.map(parent => childrenOf(parent, tx)),
  );
  return (student: Student | null) => {
    cancelInvitations(tx, invitations);
    links.forEach(({ id }) =>
      student
        ? patch(tx, doc('parentLinks', id), { branchId: student.branchId })
        : tx.delete(doc('parentLinks', id)),
    );
    parents.forEach((parent, index) =>
      tx.set(
        doc('users', parent.id),
        withChildren(
          parent,
          compact(
            children[index]!.map(child =>
              child.id === studentId ? student : child,
            ),
          ),
        ),
      ),
    );
  };
}

/** Unlinks a parent from their children at the manager's branch: one, or with no id all. Gives the children that are left. */
export async function unlink(
  tx: Transaction,
  manager: User,
  parentId: string,
  studentId?: string,
) {
  const parent = await readExisting(doc('users', parentId), tx);
  const [gone, kept] = partition(
    await childrenOf(parent, tx),
    ({ id, branchId }) =>
      branchId === manager.branchId && id === (studentId ?? id),
  );
  refuseUnless(parent.role === 'parent' && gone.length > 0, 'notFound');
  cancelInvitations(
    tx,
    (
      await Promise.all(
        gone.map(({ id }) => unusedInvitations('studentId', id, tx)),
      )
    ).flat(),
  );
  for (const { id } of gone) {
    tx.delete(doc('parentLinks', parentLinkId(parentId, id)));
    patch(tx, doc('students', id), { familyEdited: true });
  }
  tx.set(doc('users', parentId), withChildren(parent, kept));
  return kept;
}

/** Links the parent to the invitation's child, and gives the parent as they now are. */
export async function linkChild(
  tx: Transaction,
  parent: User,
  invitation: Invitation,
  now: number,
): Promise<User> {
  const [child, others] = await Promise.all([
    readExisting(doc('students', invitation.studentId!), tx),
    childrenOf(parent, tx),
  ]);
  const { id: studentId, branchId } = child;
  const id = parentLinkId(parent.id, studentId);
  tx.set(doc('parentLinks', id), {
    id,
    parentId: parent.id,
    parentName: parent.name,
    studentId,
    branchId,
    invitedByName: invitation.issuedByName,
    createdAt: now,
  });
  return withChildren(parent, [...others, child]);
}
