import { z } from 'zod';
import type { User } from '@/domain/account/user';
import { defineCollection } from '@/domain/database/collection';
import { idSchema } from '@/domain/database/fields';
import { generateCode, generateUnusedValue } from '@/functions/src/codes/generate-code';
import { computeSha256 } from '@/functions/src/codes/sha256';
import type { DocumentReader } from '@/functions/src/database/document-reader';
import type { DocumentStore } from '@/functions/src/database/document-store';

/** Keyed by the SHA-256 of the code. */
const registrationCodesCollection = defineCollection(
  'registrationCodes',
  z.object({ id: z.string(), userId: idSchema }),
  { location: 'root' },
);

/** Keyed by user id, so that replacing a code needs no query. */
const registrationCodeOwnersCollection = defineCollection(
  'registrationCodeOwners',
  z.object({ id: idSchema, codeHash: z.string() }),
  { location: 'root' },
);

/** Returns the id of the user who holds the normalized `code`, or null. */
export async function findCodeOwnerId(reader: DocumentReader, code: string): Promise<string | null> {
  return (await reader.get(registrationCodesCollection, computeSha256(code)))?.userId ?? null;
}

/** Stores `code` for a user who has none. */
export function saveRegistrationCode(store: Pick<DocumentStore, 'set'>, userId: string, code: string): void {
  const codeHash = computeSha256(code);
  store.set(registrationCodesCollection, { id: codeHash, userId });
  store.set(registrationCodeOwnersCollection, { id: userId, codeHash });
}

export async function revokeRegistrationCode(store: DocumentStore, userId: string): Promise<void> {
  const owner = await store.get(registrationCodeOwnersCollection, userId);
  if (!owner) return;
  store.delete(registrationCodesCollection, owner.codeHash);
  store.delete(registrationCodeOwnersCollection, userId);
}

/** Replaces the user's code and returns the new one. Only its hash is stored, so it cannot be read again. */
export async function issueRegistrationCode(store: DocumentStore, user: Pick<User, 'id'>): Promise<string> {
  const [code] = await Promise.all([
    generateUnusedValue(generateCode, (candidate) => findCodeOwnerId(store, candidate)),
    revokeRegistrationCode(store, user.id),
  ]);
  saveRegistrationCode(store, user.id, code);
  return code;
}
