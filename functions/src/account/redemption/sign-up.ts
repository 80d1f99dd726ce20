// A sign-up has two steps. A transaction selects one winner among concurrent requests, and the winner then creates
// the Auth account. The second step cannot roll back the first, so it must be repeatable.
import type { RedemptionAction } from '@/domain/account/redemption';
import type { User } from '@/domain/account/user';
import { activityLogsCollection, type ActivityTarget } from '@/domain/commands/activity-log';
import { createRefusal, type Result } from '@/domain/commands/result';
import { MINUTE_MS } from '@/domain/time/duration';
import {
  type AuthCredentials,
  createSessionToken,
  hasAuthAccount,
  saveAuthAccount,
} from '@/functions/src/account/auth-accounts';
import { computeSha256 } from '@/functions/src/codes/sha256';
import type { SchoolContext } from '@/functions/src/commands/context';
import { writeActivityLog } from '@/functions/src/commands/write-activity-log';
import type { RedemptionContext } from './redemption-context';

const RETRY_WINDOW_MS = 15 * MINUTE_MS;
/** The timeout of a Cloud Function. After it, the winner can no longer be running. */
const AUTH_STEP_TIMEOUT_MS = MINUTE_MS;

/** `incomplete`: never started, or failed before the Auth account existed. */
export type SignUpState = 'incomplete' | 'inProgress' | 'complete';

export async function loadSignUpState({ services, now }: SchoolContext, user: User): Promise<SignUpState> {
  if (user.registeredAt === null) return 'incomplete';
  if (await hasAuthAccount(services.auth, user.id)) return 'complete';
  return now - user.registeredAt < AUTH_STEP_TIMEOUT_MS ? 'inProgress' : 'incomplete';
}

// Hashed, because admins read the log and a retry grants a session. A recovery replaces qrSubjectId, which ends retries.
function getLogRowId(user: User, requestId: string): string {
  return computeSha256(`${requestId}_${user.qrSubjectId}`);
}

/** Whether `requestId` recently won the sign-up of `user`, and may therefore repeat the Auth step. */
export async function isSignUpRetry({ store, now }: SchoolContext, user: User, requestId: string): Promise<boolean> {
  const row = await store.get(activityLogsCollection, getLogRowId(user, requestId));
  return row !== null && row.at === user.registeredAt && now - row.at < RETRY_WINDOW_MS;
}

export function logSignUp(
  context: SchoolContext,
  user: User,
  request: { type: RedemptionAction; requestId: string },
  target: ActivityTarget = {},
): void {
  writeActivityLog(context, {
    id: getLogRowId(user, request.requestId),
    userId: user.id,
    action: request.type,
    target,
    result: { isAccepted: true, output: null },
  });
}

export async function completeSignUp(
  { services }: RedemptionContext,
  credentials: AuthCredentials,
): Promise<Result<{ customToken: string }>> {
  if (!(await saveAuthAccount(services.auth, credentials))) return createRefusal('signInEmailInUse');
  return { isAccepted: true, output: { customToken: await createSessionToken(services.auth, credentials.userId) } };
}
