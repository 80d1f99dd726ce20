import { isFamilyMember, type User, usersCollection } from '@/domain/account/user';
import { canHoldAuthorization } from '@/domain/authorizations/permissions';
import { createRefusal, type Result } from '@/domain/commands/result';
import { MINUTE_MS } from '@/domain/time/duration';
import { type AttemptLimit, loadAttemptCounter } from '@/functions/src/codes/attempt-counter';
import type { CommandContext } from '@/functions/src/commands/context';

const LOOKUP_LIMIT: AttemptLimit = { maxFailedAttemptCount: 5, windowMs: 15 * MINUTE_MS };

export async function findCarpoolHolder(
  { store, caller, now }: CommandContext,
  credentialId: string,
): Promise<Result<User>> {
  const attempts = await loadAttemptCounter(store, `findCarpoolHolder:${caller.id}`, LOOKUP_LIMIT, now);
  if (attempts.isLimitReached) return createRefusal('rateLimited');

  const [holder] = await store.query(usersCollection, { where: [['credentialId', '==', credentialId]], limit: 1 });
  // One reason for a missing and a suspended account, because a suspension can reveal a pickup restriction.
  if (!holder || !canHoldAuthorization(holder, now)) {
    attempts.recordFailure();
    return createRefusal('holderUnknown');
  }
  if (isFamilyMember(holder, caller.familyId)) return createRefusal('holderInFamily');
  return { isAccepted: true, output: holder };
}
