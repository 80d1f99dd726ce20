import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { invalidateCredential } from '@/functions/src/account/invalidate-credential';
import { revokeRegistrationCode } from '@/functions/src/account/registration-code';
import { reserveCredentialId } from '@/functions/src/codes/reserved-codes';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadPerson } from './person-records';

export const reissueCredential: CommandHandler<'reissueCredential'> = async (context, { userId }) => {
  const { store } = context;
  const user = await loadPerson(store, userId);
  if (!user) return createRefusal('notFound');

  // A lost phone shows the credential id, and the gate's manual field accepts it, so the id is replaced too.
  const credentialId = await reserveCredentialId(store);
  store.set(usersCollection, { ...invalidateCredential(context, user), credentialId, nfcTagId: null });
  // Whoever holds a lost phone can obtain a registration code in Settings, and would recover the account with it.
  if (user.registeredAt !== null) await revokeRegistrationCode(store, userId);
  return acceptCommand(null, { userId });
};
