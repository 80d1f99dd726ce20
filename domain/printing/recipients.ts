import { isActiveUser, type User } from '@/domain/account/user';
import type { Student } from '@/domain/school/student';

export const FIXED_LETTER_SCOPES = ['everyone', 'masters', 'employees'] as const;

/** A registered user gets no letter, because a new code would replace their recovery code. */
export function isLetterRecipient(user: User, now: number): boolean {
  return user.registeredAt === null && isActiveUser(user, now);
}

/** `scope` is one of `FIXED_LETTER_SCOPES` or a group id. `students` are the enrolled students of the user's family. */
export function isInLetterScope(user: User, students: readonly Student[], scope: string): boolean {
  switch (scope) {
    case 'everyone':
      return true;
    case 'masters':
      return user.role === 'master';
    case 'employees':
      return user.familyId === null;
    default:
      return students.some(({ groupId }) => groupId === scope);
  }
}
