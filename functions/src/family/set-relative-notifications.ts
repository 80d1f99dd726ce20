import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadFamilyMember } from './family-records';

export const setRelativeNotifications: CommandHandler<'setRelativeNotifications'> = async (
  { store, caller },
  { userId, notifyEnabled },
) => {
  const relative = await loadFamilyMember(store, caller.familyId, userId);
  if (!relative) return createRefusal('notFound');

  store.set(usersCollection, { ...relative, notifyEnabled });
  return acceptCommand(null, { userId });
};
