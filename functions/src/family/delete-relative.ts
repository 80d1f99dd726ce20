import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadFamilyMember } from './family-records';
import { revokeUserAccess } from './revoke-user-access';

/** Also declines a pending relative. */
export const deleteRelative: CommandHandler<'deleteRelative'> = async (context, { userId }) => {
  const { store, caller } = context;
  if (userId === caller.id) return createRefusal('masterNotDeletable');
  const relative = await loadFamilyMember(store, caller.familyId, userId);
  if (!relative) return createRefusal('notFound');

  await revokeUserAccess(context, relative, 'deleted');
  return acceptCommand(null, { userId });
};
