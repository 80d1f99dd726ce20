import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { MINUTE_MS } from '@/domain/time/duration';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

/** The server cannot check a password, so it requires a sign-in this recent as proof of the current one. */
export const MAX_AUTHENTICATION_AGE_MS = 2 * MINUTE_MS;

/** Ends every session that is older than the caller's, and the QR tokens that those devices have cached. */
export const changePassword: CommandHandler<'changePassword'> = async (context, { newPassword }) => {
  const { store, services, caller, authenticatedAt } = context;
  if (Date.now() - authenticatedAt > MAX_AUTHENTICATION_AGE_MS) return createRefusal('wrongCurrentPassword');

  store.set(usersCollection, { ...caller, sessionsValidAfter: authenticatedAt, qrSubjectId: generateId() });
  store.runAfterCommit(() => services.auth.updateUser(caller.id, { password: newPassword }));
  return acceptCommand(null);
};
