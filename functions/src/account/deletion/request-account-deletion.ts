import { deletionRequestsCollection } from '@/domain/account/deletion-request';
import { DELETION_REQUESTED_TEXT } from '@/functions/src/account/messages';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyAdmins } from '@/functions/src/notifications/notify';
import { loadPendingRequest } from './pending-request';

export const requestAccountDeletion: CommandHandler<'requestAccountDeletion'> = async (context) => {
  const { store, caller, now } = context;
  if (await loadPendingRequest(store, caller.id)) return acceptCommand(null);

  store.set(deletionRequestsCollection, {
    id: caller.id,
    userId: caller.id,
    status: 'pending',
    requestedAt: now,
    closedAt: null,
    declineReason: null,
  });
  await notifyAdmins(context, { subject: { type: 'deletionRequest', id: caller.id }, text: DELETION_REQUESTED_TEXT });
  return acceptCommand(null);
};
