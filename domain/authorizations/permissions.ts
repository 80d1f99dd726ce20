import { COMMUNITY_ROLES, hasRole, isActiveUser, isFamilyMember, type User } from '@/domain/account/user';
import type { SchoolPolicy } from '@/domain/school/school';
import type { Authorization } from './authorization';

/** Whether `user` may create a pickup code or a carpool for their family. */
export function canCreateAuthorization(user: User, policy: SchoolPolicy): boolean {
  return user.role === 'master' || (user.role === 'relative' && policy.isRelativeAuthorizationEnabled);
}

export function canRevokeAuthorization(user: User, { familyId, createdBy }: Authorization): boolean {
  if (user.role === 'admin') return true;
  return isFamilyMember(user, familyId) && (user.role === 'master' || user.id === createdBy);
}

/** Excludes `temporary` accounts: a supplier never collects a student. */
export function canHoldAuthorization(user: User, now: number): boolean {
  return isActiveUser(user, now) && hasRole(user, COMMUNITY_ROLES);
}
