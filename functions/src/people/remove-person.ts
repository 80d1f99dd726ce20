import { createRefusal } from '@/domain/commands/result';
import { eraseUser } from '@/functions/src/account/deletion/erase-user';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadPerson } from './person-records';

export const removePerson: CommandHandler<'removePerson'> = async (context, { userId }) => {
  const user = await loadPerson(context.store, userId);
  if (!user) return createRefusal('notFound');
  if (user.role === 'master') return createRefusal('masterNotRemovable');

  return (await eraseUser(context, user)) ?? acceptCommand(null, { userId });
};
