import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { invalidateCredential } from '@/functions/src/account/invalidate-credential';
import { reserveCredentialId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadPerson } from './person-records';

export const reissueCredential: CommandHandler<'reissueCredential'> = async (context, { userId }) => {
  const { store } = context;
  const user = await loadPerson(store, userId);
  if (!user) return createRefusal('notFound');

  // A lost phone shows the credential id, and the gate's manual field accepts it, so the id is replaced too.
  const credentialId = await reserveCredentialId(store);
  store.set(usersCollection, { ...invalidateCredential(context, user), credentialId, nfcTagId: null });
  return acceptCommand(null, { userId });
};
