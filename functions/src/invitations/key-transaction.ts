import { createRefusal, type Result } from '@/domain/commands/result';
import { type Invitation, invitationsCollection } from '@/domain/invitations/invitation';
import { HOUR_MS } from '@/domain/time/duration';
import type { RedemptionContext } from '@/functions/src/account/redemption/redemption-context';
import { type AttemptLimit, loadAttemptCounter } from '@/functions/src/codes/attempt-counter';
import { loadSchoolContext, type SchoolContext } from '@/functions/src/commands/context';
import { runTransaction } from '@/functions/src/database/document-store';
import { invitationKeysCollection } from './invitation-keys';

/** Per address. Lower than the limit of registration codes, because there are only a million keys. */
export const KEY_ATTEMPT_LIMIT: AttemptLimit = { maxFailedAttemptCount: 20, windowMs: HOUR_MS };

/** Runs `callback` in a transaction for the invitation of `key`. Counts an unknown or revoked key as a failure. */
export function runKeyTransaction<T>(
  { services, now, clientAddress }: RedemptionContext,
  key: string,
  callback: (context: SchoolContext, invitation: Invitation) => Promise<Result<T>>,
): Promise<Result<T>> {
  return runTransaction(services.firestore, null, async (store) => {
    const counter = await loadAttemptCounter(store, `invitationKey:${clientAddress}`, KEY_ATTEMPT_LIMIT, now);
    if (counter.isLimitReached) return createRefusal('tooManyCodeAttempts');

    const entry = await store.get(invitationKeysCollection, key);
    const invitation =
      entry && (await store.scopeToSchool(entry.schoolId).get(invitationsCollection, entry.invitationId));
    if (!entry || !invitation || invitation.revokedAt !== null) {
      counter.recordFailure();
      return createRefusal('invitationKeyNotValid');
    }
    return callback(await loadSchoolContext(services, store, entry.schoolId, now), invitation);
  });
}
