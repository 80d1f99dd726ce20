import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { eraseUser } from './erase-user';
import { loadPendingRequest } from './pending-request';

export const completeDeletionRequest: CommandHandler<'completeDeletionRequest'> = async (
  context,
  { userId, successorId },
) => {
  const { store } = context;
  const [user, request] = await Promise.all([store.get(usersCollection, userId), loadPendingRequest(store, userId)]);
  if (!user || !request) return createRefusal('notFound');

  return (await eraseUser(context, user, successorId)) ?? acceptCommand(null, { userId });
};
