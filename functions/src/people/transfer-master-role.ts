import { createRefusal } from '@/domain/commands/result';
import { familiesCollection } from '@/domain/family/family';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { transferMaster } from '@/functions/src/family/transfer-master';
import { loadPerson } from './person-records';

export const transferMasterRole: CommandHandler<'transferMasterRole'> = async (context, { userId }) => {
  const successor = await loadPerson(context.store, userId);
  const family = await context.store.get(familiesCollection, successor?.familyId ?? null);
  if (!family) return createRefusal('notFound');

  return (await transferMaster(context, family, userId)) ?? acceptCommand(null, { userId, recordId: family.id });
};
