import type { DocumentReference } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/model';
import { refuseUnless } from '../../../domain/common/refusal';
import {
  collection,
  doc,
  list,
  read,
  readExisting,
  type Transaction,
} from '../common/store';

export const branchOf = (
  { branchId }: { branchId: string },
  tx?: Transaction,
) => readExisting(doc('branches', branchId), tx);

export const enrolledAt = (branchId: string) =>
  collection('students')
    .where('branchId', '==', branchId)
    .where('active', '==', true);

/** A current student of the teacher's branch. Any other is as good as missing. */
export async function studentOf(
  teacher: User,
  studentId: string,
  tx?: Transaction,
) {
  const student = await read(doc('students', studentId), tx);
  refuseUnless(
    student?.active && student.branchId === teacher.branchId,
    'notFound',
  );
  return student;
}

export const linksOf = (studentId: string, tx?: Transaction) =>
  list(collection('parentLinks').where('studentId', '==', studentId), tx);

export const parentIdsOf = async (studentId: string) =>
  (await linksOf(studentId)).map(link => link.parentId);

/** A record of the teacher's branch. Any other is as good as missing. */
export async function readOwn<T extends { branchId: string }>(
  teacher: User,
  ref: DocumentReference<T>,
  tx?: Transaction,
) {
  const record = await read(ref, tx);
  refuseUnless(record?.branchId === teacher.branchId, 'notFound');
  return record;
}
