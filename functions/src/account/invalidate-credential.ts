import type { User } from '@/domain/account/user';
import { SECOND_MS } from '@/domain/time/duration';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { revokeRefreshTokens } from './auth-accounts';

/** Returns `user` with every earlier QR token and session invalid. The caller stores the result. */
export function invalidateCredential({ store, services }: Pick<SchoolContext, 'store' | 'services'>, user: User): User {
  store.runAfterCommit(() => revokeRefreshTokens(services.auth, user.id));
  // Auth sets auth_time in whole seconds of the wall clock, so this is the next whole second and not `context.now`.
  const sessionsValidAfter = (Math.floor(Date.now() / SECOND_MS) + 1) * SECOND_MS;
  return { ...user, qrSubjectId: generateId(), sessionsValidAfter };
}
