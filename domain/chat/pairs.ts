import { isJoined, type User } from '../auth/model';

// firestore.rules checks each message against the same pairs.

export const mayUseDesk = (member: User, branchId: string) =>
  isJoined(member) &&
  member.role !== 'teacher' &&
  member.branchIds.includes(branchId);

const reaches = (one: User, other: User) =>
  one.role === 'teacher'
    ? other.branchIds.includes(one.branchId)
    : one.studentIds.includes(other.id);

export const mayChat = (one: User, other: User) =>
  one.id !== other.id &&
  isJoined(one) &&
  isJoined(other) &&
  (reaches(one, other) || reaches(other, one));
