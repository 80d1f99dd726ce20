import { z } from 'zod';
import { canTakeFirstPhoto } from '@/domain/school/photo-policy';
import type { SchoolPolicy } from '@/domain/school/school';
import type { Student } from '@/domain/school/student';
import { isFamilyMember, type User } from './user';

export const photoSubjectTypeSchema = z.enum(['user', 'student']);
export type PhotoSubjectType = z.infer<typeof photoSubjectTypeSchema>;

/** Whether `caller` may set the credential photo of `subject`, who is in the same school. */
export function canSetPhoto(caller: User, subject: User | Student, policy: SchoolPolicy): boolean {
  if (subject.status === 'deleted') return false;
  if (caller.role === 'admin') return true;
  if (subject.photoUrl !== null) return false;

  const isOwnPhoto = caller.id === subject.id;
  // The master confirms a pending relative by their photo, so the policy does not apply to it.
  if (caller.status === 'pending' || subject.status === 'pending') return isOwnPhoto;
  return (
    canTakeFirstPhoto(caller.role, policy) &&
    (isOwnPhoto || caller.role === 'staff' || isFamilyMember(caller, subject.familyId))
  );
}
