import { z } from 'zod';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { getResponseId } from './document';

export const CONFIRMATION_CODE_LENGTH = 6;
export const CONFIRMATION_CODE_LIFETIME_MS = 10 * MINUTE_MS;
const DOCUMENT_LOCK_DURATION_MS = 15 * MINUTE_MS;
export const MAX_FAILED_ATTEMPT_COUNT = 3;

/** One family's progress in confirming one document. The master reads it, so it never contains the code. */
const documentConfirmationSchema = z.object({
  /** `getResponseId(docId, familyId)`. */
  id: idSchema,
  docId: idSchema,
  familyId: idSchema,
  /** The PDF that the latest code was sent for. Null before the first code. */
  pdfSha256: z.string().nullable(),
  /** 0 when no code is valid. */
  codeExpiresAt: timestampSchema,
  failedAttemptCount: z.number(),
  lockedUntil: timestampSchema,
});
export type DocumentConfirmation = z.infer<typeof documentConfirmationSchema>;
export const documentConfirmationsCollection = defineCollection('documentConfirmations', documentConfirmationSchema, {
  retentionMs: 30 * DAY_MS,
});

export type ConfirmationState = 'noCode' | 'codeSent' | 'codeExpired' | 'locked';

export function createInitialConfirmation(docId: string, familyId: string): DocumentConfirmation {
  const id = getResponseId(docId, familyId);
  return { id, docId, familyId, pdfSha256: null, codeExpiresAt: 0, failedAttemptCount: 0, lockedUntil: 0 };
}

export function getConfirmationState(confirmation: DocumentConfirmation | null, now: number): ConfirmationState {
  if (confirmation && now < confirmation.lockedUntil) return 'locked';
  if (!confirmation?.codeExpiresAt) return 'noCode';
  return now < confirmation.codeExpiresAt ? 'codeSent' : 'codeExpired';
}

/** Rounds the time up, because the message omits the seconds and must not name a time inside the lock. */
export function createLockRefusal({ lockedUntil }: DocumentConfirmation): Refusal {
  return createRefusal('documentLocked', { at: Math.ceil(lockedUntil / MINUTE_MS) * MINUTE_MS });
}

/** The last allowed failure locks the document, invalidates the code and starts a new count. */
export function recordFailedAttempt(confirmation: DocumentConfirmation, now: number): DocumentConfirmation {
  const failedAttemptCount = confirmation.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) return { ...confirmation, failedAttemptCount };
  return { ...confirmation, codeExpiresAt: 0, failedAttemptCount: 0, lockedUntil: now + DOCUMENT_LOCK_DURATION_MS };
}
