import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, languageSchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';

export const ROLES = ['master', 'relative', 'temporary', 'staff', 'viewer', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const FAMILY_ROLES: readonly Role[] = ['master', 'relative'];
export const GATE_ROLES: readonly Role[] = ['staff', 'admin'];
export const CAROUSEL_ROLES: readonly Role[] = [...GATE_ROLES, 'viewer'];
export const COMMUNITY_ROLES: readonly Role[] = [...FAMILY_ROLES, ...CAROUSEL_ROLES];

export const RELATIONSHIPS = [
  'mother',
  'father',
  'guardian',
  'grandmother',
  'grandfather',
  'aunt',
  'uncle',
  'sibling',
  'other',
] as const;
export const relationshipSchema = z.enum(RELATIONSHIPS, 'required');
export type Relationship = z.infer<typeof relationshipSchema>;

export const userSchema = z.object({
  /** Equal to the Firebase Auth uid. The Auth account exists only after registration. */
  id: idSchema,
  schoolId: idSchema,
  familyId: idSchema.nullable(),
  role: roleSchema,
  status: z.enum(['pending', 'active', 'suspended', 'deleted']),
  name: z.string(),
  relationship: relationshipSchema.nullable(),
  email: z.string().nullable(),
  /** Empty when unknown. */
  phone: z.string(),
  photoUrl: mediaUrlSchema.nullable(),
  /** Eight digits, unique in the school. */
  credentialId: z.string(),
  /** The `id` in this user's QR tokens. Replacing it invalidates every earlier token. */
  qrSubjectId: idSchema,
  nfcTagId: z.string().nullable(),
  notifyEnabled: z.boolean(),
  biometricEnabled: z.boolean(),
  language: languageSchema,
  /** End of a `temporary` account. */
  validUntil: timestampSchema.nullable(),
  /** Latest `validTo` of the authorizations that name this account. Until then the gate looks them up online. */
  foreignPickupUntil: timestampSchema.nullable(),
  /** An ID token whose `auth_time` is earlier than this is rejected. */
  sessionsValidAfter: timestampSchema,
  registeredAt: timestampSchema.nullable(),
  /** When the master confirmed the account. Only a relative who joined with an invitation key has it. */
  confirmedAt: timestampSchema.optional(),
  isProfileComplete: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
export const usersCollection = defineCollection('users', userSchema, { location: 'rootWithSchoolId' });

export type AccountStatus = User['status'] | 'expired';

export function getAccountStatus(user: User, now: number): AccountStatus {
  const isExpired = user.validUntil !== null && user.validUntil <= now;
  return user.status === 'active' && isExpired ? 'expired' : user.status;
}

export function isActiveUser(user: User, now: number): boolean {
  return getAccountStatus(user, now) === 'active';
}

export function hasRole(user: Pick<User, 'role'>, roles: readonly Role[]): boolean {
  return roles.includes(user.role);
}

/** False when `familyId` is null: two records with no family are not related. */
export function isFamilyMember(user: User, familyId: string | null): boolean {
  return familyId !== null && user.familyId === familyId && hasRole(user, FAMILY_ROLES);
}
