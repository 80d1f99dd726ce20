import { createRefusal } from '@/domain/commands/result';
import { isLastAdmin } from '@/functions/src/account/admins';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { revokeUserAccess } from '@/functions/src/family/revoke-user-access';
import { loadPerson } from './person-records';

export const suspendPerson: CommandHandler<'suspendPerson'> = async (context, { userId }) => {
  const user = await loadPerson(context.store, userId);
  if (!user) return createRefusal('notFound');
  if (user.status !== 'active') return createRefusal('personNotActive');
  if (await isLastAdmin(context.store, user)) return createRefusal('lastAdminRequired');

  await revokeUserAccess(context, user, 'suspended');
  return acceptCommand(null, { userId });
};
