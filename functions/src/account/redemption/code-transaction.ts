import { getAccountStatus, type User, usersCollection } from '@/domain/account/user';
import { createRefusal, type Result } from '@/domain/commands/result';
import { MINUTE_MS } from '@/domain/time/duration';
import { findCodeOwnerId } from '@/functions/src/account/registration-code';
import { type AttemptLimit, loadAttemptCounter } from '@/functions/src/codes/attempt-counter';
import { loadSchoolContext, type SchoolContext } from '@/functions/src/commands/context';
import { runTransaction } from '@/functions/src/database/document-store';
import type { RedemptionContext } from './redemption-context';

/** Per address. It allows for the typing errors of a whole school on one network, and there are 8.5e11 codes. */
export const CODE_ATTEMPT_LIMIT: AttemptLimit = { maxFailedAttemptCount: 100, windowMs: 5 * MINUTE_MS };

/** Runs `callback` in a transaction for the owner of the registration `code`. Counts an unknown code as a failure. */
export function runCodeTransaction<T>(
  { services, now, clientAddress }: RedemptionContext,
  code: string,
  callback: (context: SchoolContext, user: User) => Promise<Result<T>>,
): Promise<Result<T>> {
  return runTransaction(services.firestore, null, async (store) => {
    const counter = await loadAttemptCounter(store, `registrationCode:${clientAddress}`, CODE_ATTEMPT_LIMIT, now);
    if (counter.isLimitReached) return createRefusal('tooManyCodeAttempts');

    const user = await store.get(usersCollection, await findCodeOwnerId(store, code));
    if (!user) {
      counter.recordFailure();
      return createRefusal('registrationCodeNotValid');
    }
    if (!['active', 'pending'].includes(getAccountStatus(user, now))) return createRefusal('accountDisabled');
    return callback(await loadSchoolContext(services, store, user.schoolId, now), user);
  });
}
