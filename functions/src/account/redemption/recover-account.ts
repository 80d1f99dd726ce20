import { setTimeout as delay } from 'node:timers/promises';
import type { RedemptionRequest } from '@/domain/account/redemption';
import { type User, usersCollection } from '@/domain/account/user';
import { createRefusal, type Result } from '@/domain/commands/result';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { createSessionToken, saveAuthAccount } from '@/functions/src/account/auth-accounts';
import { invalidateCredential } from '@/functions/src/account/invalidate-credential';
import { createRecoveryOfficeText, RECOVERY_OWNER_TEXT } from '@/functions/src/account/messages';
import { type AttemptLimit, loadAttemptCounter } from '@/functions/src/codes/attempt-counter';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { writeActivityLog } from '@/functions/src/commands/write-activity-log';
import { runTransaction } from '@/functions/src/database/document-store';
import { notifyAdmins, notifyUser } from '@/functions/src/notifications/notify';
import type { ServerServices } from '@/functions/src/services';
import { runCodeTransaction } from './code-transaction';
import type { RedemptionHandler } from './redemption-context';

/** Wrong e-mails for one code from one address. */
export const EMAIL_ATTEMPT_LIMIT: AttemptLimit = { maxFailedAttemptCount: 5, windowMs: HOUR_MS };
/** Wrong e-mails for one code from all addresses. One address cannot reach it, so it cannot lock the owner out. */
const TOTAL_EMAIL_ATTEMPT_LIMIT: AttemptLimit = { maxFailedAttemptCount: 150, windowMs: DAY_MS };
/** Covers a timer that fires early, and the difference between this clock and Auth's. */
const CLOCK_MARGIN_MS = 100;

async function recordRecovery(
  context: SchoolContext,
  user: User,
  { type, code, email }: RedemptionRequest<'recoverAccount'>,
  clientAddress: string,
): Promise<Result<User>> {
  const { store, now } = context;
  if (user.registeredAt === null) return createRefusal('notSignedUp');

  const counters = await Promise.all([
    loadAttemptCounter(store, `recovery:${code}:${clientAddress}`, EMAIL_ATTEMPT_LIMIT, now),
    loadAttemptCounter(store, `recovery:${code}`, TOTAL_EMAIL_ATTEMPT_LIMIT, now),
  ]);
  if (counters.some(({ isLimitReached }) => isLimitReached)) return createRefusal('tooManyCodeAttempts');

  const logRow = { id: generateId(), userId: user.id, action: type, target: {} };
  if (email !== user.email) {
    const refusal = createRefusal('recoveryNotValid');
    for (const counter of counters) counter.recordFailure();
    writeActivityLog(context, { ...logRow, result: refusal });
    return refusal;
  }

  writeActivityLog(context, { ...logRow, result: { isAccepted: true, output: null } });
  notifyUser(context, user, { subject: { type: 'account', id: user.id }, text: RECOVERY_OWNER_TEXT });
  await notifyAdmins(context, { subject: { type: 'person', id: user.id }, text: createRecoveryOfficeText(user.name) });
  return { isAccepted: true, output: user };
}

/** Resolves once a new sign-in is valid. */
async function endSessions(services: ServerServices, { id, schoolId }: User): Promise<void> {
  const { sessionsValidAfter } = await runTransaction(services.firestore, schoolId, async (store) => {
    const user = await store.get(usersCollection, id);
    if (!user) throw new Error(`No user has the id "${id}"`);
    const invalidatedUser = invalidateCredential({ store, services }, user);
    store.set(usersCollection, invalidatedUser);
    return invalidatedUser;
  });
  await delay(Math.max(0, sessionsValidAfter + CLOCK_MARGIN_MS - Date.now()));
}

export const recoverAccount: RedemptionHandler<'recoverAccount'> = async (redemption, request) => {
  const { services, clientAddress } = redemption;
  const result = await runCodeTransaction(redemption, request.code, (context, user) =>
    recordRecovery(context, user, request, clientAddress),
  );
  if (!result.isAccepted) return result;

  // The password changes first. Otherwise the old one could open a session after the others ended.
  const user = result.output;
  if (!(await saveAuthAccount(services.auth, { userId: user.id, email: request.email, password: request.password })))
    return createRefusal('signInEmailInUse');
  await endSessions(services, user);
  return { isAccepted: true, output: { customToken: await createSessionToken(services.auth, user.id) } };
};
