import { z } from 'zod';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { formatQrToken } from '@/domain/gate/qr-token';
import { HOUR_MS, SECOND_MS } from '@/domain/time/duration';

export const TOKEN_PERIOD_SECONDS = 60;
export const TOKEN_BATCH_SIZE = 36 * 60;

const TOKEN_PERIOD_MS = TOKEN_PERIOD_SECONDS * SECOND_MS;
const ROTATION_LEAD_MS = 5 * SECOND_MS;
const MIN_REMAINING_VALIDITY_MS = 26 * HOUR_MS;

/** Consecutive credential tokens. `signatures[index]` signs the token whose exp is `getTokenExp(firstExp, index)`. */
export const credentialTokenBatchSchema = z.object({
  qrSubjectId: idSchema,
  qrPublicKey: z.string(),
  firstExp: timestampSchema,
  signatures: z.array(z.string()),
});
export type CredentialTokenBatch = z.infer<typeof credentialTokenBatchSchema>;

export interface CurrentToken {
  qrToken: string;
  rotatesAt: number;
}

export function getTokenExp(firstExp: number, index: number): number {
  return firstExp + index * TOKEN_PERIOD_SECONDS;
}

/** Returns the token to display at `now`, or null when the batch is exhausted. */
export function selectCurrentToken(batch: CredentialTokenBatch, now: number): CurrentToken | null {
  const firstRotationAt = batch.firstExp * SECOND_MS - ROTATION_LEAD_MS;
  const index = Math.max(0, Math.floor((now - firstRotationAt) / TOKEN_PERIOD_MS) + 1);
  const signature = batch.signatures[index];
  if (signature === undefined) return null;

  const exp = getTokenExp(batch.firstExp, index);
  return {
    qrToken: formatQrToken({ type: 'credential', id: batch.qrSubjectId, exp }, signature),
    rotatesAt: exp * SECOND_MS - ROTATION_LEAD_MS,
  };
}

/** True once `batch` no longer covers the same time tomorrow with a margin. */
export function isRefreshDue(batch: CredentialTokenBatch, now: number): boolean {
  const lastExp = getTokenExp(batch.firstExp, batch.signatures.length - 1);
  return lastExp * SECOND_MS - now < MIN_REMAINING_VALIDITY_MS;
}
