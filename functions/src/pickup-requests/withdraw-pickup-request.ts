import { createRefusal } from '@/domain/commands/result';
import { canWithdrawRequest } from '@/domain/pickup-requests/pickup-request';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadFamilyMember } from '@/functions/src/family/family-records';
import { clearPickupRequest } from './clear-pickup-request';

export const withdrawPickupRequest: CommandHandler<'withdrawPickupRequest'> = async (context, { userId }) => {
  const { store, caller } = context;
  if (!(await loadFamilyMember(store, caller.familyId, userId))) return createRefusal('notFound');
  if (!canWithdrawRequest(caller, userId)) return createRefusal('forbidden');

  return acceptCommand(null, { userId, studentIds: await clearPickupRequest(context, userId) });
};
