import { CAROUSEL_ROLES, FAMILY_ROLES, hasRole, isActiveUser, type User } from '@/domain/account/user';

export const PERSON_FILTERS = [
  'everyone',
  'relatives',
  'employees',
  'temporary',
  'notRegistered',
  'noPhoto',
  'inactive',
] as const;

/** `filter` is one of `PERSON_FILTERS`. A deleted user matches none. */
export function matchesPersonFilter(user: User, filter: string, now: number): boolean {
  if (user.status === 'deleted') return false;
  switch (filter) {
    case 'relatives':
      return hasRole(user, FAMILY_ROLES);
    case 'employees':
      return hasRole(user, CAROUSEL_ROLES);
    case 'temporary':
      return user.role === 'temporary';
    case 'notRegistered':
      return user.registeredAt === null;
    case 'noPhoto':
      return user.photoUrl === null;
    case 'inactive':
      return !isActiveUser(user, now);
    default:
      return true;
  }
}
