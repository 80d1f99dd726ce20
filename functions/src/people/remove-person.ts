import { createRefusal } from '@/domain/commands/result';
import { eraseUser } from '@/functions/src/account/erase-user';
import { isLastAdmin } from '@/functions/src/account/last-admin';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadPerson } from './person-records';

export const removePerson: CommandHandler<'removePerson'> = async (context, { userId }) => {
  const user = await loadPerson(context.store, userId);
  if (!user) return createRefusal('notFound');
  if (user.role === 'master') return createRefusal('masterNotRemovable');
  if (await isLastAdmin(context.store, user)) return createRefusal('lastAdmin');

  await eraseUser(context, user);
  return acceptCommand(null, { userId });
};
