import { createRefusal } from '@/domain/commands/result';
import { familiesCollection } from '@/domain/family/family';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const renameFamily: CommandHandler<'renameFamily'> = async ({ store }, { familyId, familyName }) => {
  const family = await store.get(familiesCollection, familyId);
  if (!family) return createRefusal('notFound');

  store.set(familiesCollection, { ...family, name: familyName });
  return acceptCommand(null, { recordId: familyId, userId: family.masterUserId });
};
