import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { createRefusal } from '@/domain/commands/result';
import { islandsCollection } from '@/domain/school/island';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const deleteIsland: CommandHandler<'deleteIsland'> = async ({ store, schoolDay }, { id }) => {
  const island = await store.get(islandsCollection, id);
  if (!island) return createRefusal('notFound');
  const [queuedEntry] = await store.query(carouselEntriesCollection, {
    where: [
      ['schoolDay', '==', schoolDay],
      ['islandId', '==', id],
      ['status', '==', 'queued'],
    ],
    limit: 1,
  });
  if (queuedEntry) return createRefusal('islandHasQueue', { name: queuedEntry.studentName });

  store.delete(islandsCollection, id);
  return acceptCommand(null, { recordId: id, label: island.name });
};
