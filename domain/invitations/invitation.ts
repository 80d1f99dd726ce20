import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { DAY_MS } from '@/domain/time/duration';

export const INVITATION_KEY_LENGTH = 6;
export const INVITATION_VALIDITY_MS = DAY_MS;
/** Until then an expired key is reported as expired, and is not issued again. */
export const INVITATION_RETENTION_MS = 14 * DAY_MS;
/** Per family. Every open key makes a guess more likely to succeed. */
export const MAX_OPEN_INVITATION_COUNT = 5;

export const invitationSchema = z.object({
  id: idSchema,
  familyId: idSchema,
  key: z.string(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  /** The pending relative that the key created. */
  usedBy: idSchema.nullable(),
  revokedAt: timestampSchema.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;
export const invitationsCollection = defineCollection('invitations', invitationSchema, {
  retentionMs: INVITATION_RETENTION_MS,
});

export type InvitationStatus = 'open' | 'used' | 'expired' | 'revoked';

export function getInvitationStatus(invitation: Invitation, now: number): InvitationStatus {
  if (invitation.usedBy !== null) return 'used';
  if (invitation.revokedAt !== null) return 'revoked';
  return invitation.expiresAt <= now ? 'expired' : 'open';
}

/** Formats a key as "482 913". */
export function formatInvitationKey(key: string): string {
  return `${key.slice(0, 3)} ${key.slice(3)}`;
}
