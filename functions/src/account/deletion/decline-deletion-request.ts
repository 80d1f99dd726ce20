import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { createDeletionDeclinedText } from '@/functions/src/account/messages';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyUser } from '@/functions/src/notifications/notify';
import { closePendingRequest } from './pending-request';

export const declineDeletionRequest: CommandHandler<'declineDeletionRequest'> = async (context, { userId, reason }) => {
  const user = await context.store.get(usersCollection, userId);
  if (!user || !(await closePendingRequest(context, userId, 'declined', reason))) return createRefusal('notFound');

  notifyUser(context, user, { subject: { type: 'account', id: userId }, text: createDeletionDeclinedText(reason) });
  return acceptCommand(null, { userId, label: reason });
};
