import type { User } from '../../../domain/auth/model';
import { refuseUnless } from '../../../domain/common/refusal';
import {
  collection,
  doc,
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
