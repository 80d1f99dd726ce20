import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { closePendingRequest } from './pending-request';

export const withdrawDeletionRequest: CommandHandler<'withdrawDeletionRequest'> = async (context) => {
  const wasPending = await closePendingRequest(context, context.caller.id, 'withdrawn');
  return wasPending ? acceptCommand(null) : createRefusal('notFound');
};
