import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';

export const authorizationSchema = z.object({
  /** Also the `id` in `qrToken`. */
  id: idSchema,
  familyId: idSchema,
  /** `temporary` and `external` have a code. `carpool` and `standing` name an account in `holderUserId`. */
  kind: z.enum(['temporary', 'external', 'carpool', 'standing']),
  personName: z.string(),
  personPhotoUrl: mediaUrlSchema.nullable(),
  holderUserId: idSchema.nullable(),
  code: z.string().nullable(),
  qrToken: z.string().nullable(),
  studentIds: z.array(idSchema),
  /** The students already handed over. Always empty for a `standing` authorization, which is reusable. */
  usedStudentIds: z.array(idSchema),
  validFrom: timestampSchema,
  validTo: timestampSchema,
  revokedAt: timestampSchema.nullable(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type Authorization = z.infer<typeof authorizationSchema>;
export const authorizationsCollection = defineCollection('authorizations', authorizationSchema);

export type AuthorizationStatus = 'active' | 'used' | 'expired' | 'revoked';

/** An authorization is `active` before `validFrom` too; the release rule checks that bound. */
export function getAuthorizationStatus(authorization: Authorization, now: number): AuthorizationStatus {
  // A revocation after the last handover takes effect only if that handover is cancelled.
  if (authorization.studentIds.every((studentId) => authorization.usedStudentIds.includes(studentId))) return 'used';
  if (authorization.revokedAt !== null) return 'revoked';
  return authorization.validTo <= now ? 'expired' : 'active';
}

/** Includes an expired authorization, because an entry that was queued before `validTo` is still delivered. */
export function isRevocable(authorization: Authorization, now: number): boolean {
  return ['active', 'expired'].includes(getAuthorizationStatus(authorization, now));
}
