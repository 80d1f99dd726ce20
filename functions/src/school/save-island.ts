import { createRefusal } from '@/domain/commands/result';
import { islandsCollection, MAX_ISLAND_COUNT } from '@/domain/school/island';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { isNameInUse, loadOtherRecords } from './unique-records';

export const saveIsland: CommandHandler<'saveIsland'> = async ({ store }, { id, name, colorHex }) => {
  const otherIslands = await loadOtherRecords(store, islandsCollection, id);
  if (!otherIslands) return createRefusal('notFound');
  if (otherIslands.length >= MAX_ISLAND_COUNT) return createRefusal('islandLimitReached', { limit: MAX_ISLAND_COUNT });
  if (isNameInUse(otherIslands, name)) return createRefusal('islandNameInUse');

  const island = { id: id ?? generateId(), name, colorHex };
  store.set(islandsCollection, island);
  return acceptCommand(null, { recordId: island.id, label: name });
};
