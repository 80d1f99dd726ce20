import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema } from '@/domain/database/fields';
import { INVITATION_KEY_LENGTH, INVITATION_RETENTION_MS } from '@/domain/invitations/invitation';
import { generateDigits, generateUnusedValue } from '@/functions/src/codes/generate-code';
import type { DocumentStore } from '@/functions/src/database/document-store';

/** Keyed by the invitation key. A signed-out caller names no school, so a key is unique across schools. */
export const invitationKeysCollection = defineCollection(
  'invitationKeys',
  z.object({ id: z.string(), schoolId: idSchema, invitationId: idSchema }),
  { location: 'root', retentionMs: INVITATION_RETENTION_MS },
);

export async function reserveInvitationKey(
  store: DocumentStore,
  schoolId: string,
  invitationId: string,
): Promise<string> {
  const key = await generateUnusedValue(
    () => generateDigits(INVITATION_KEY_LENGTH),
    (candidate) => store.get(invitationKeysCollection, candidate),
  );
  store.set(invitationKeysCollection, { id: key, schoolId, invitationId });
  return key;
}
