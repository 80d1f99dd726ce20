import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';

export const flagCarouselEntry: CommandHandler<'flagCarouselEntry'> = async (
  { store, caller, requestId },
  { entryId, reason },
) => {
  const entry = await store.get(carouselEntriesCollection, entryId);
  if (entry?.status !== 'queued')
    return createRefusal(entry?.status === 'delivered' ? 'entryDelivered' : 'entryNotQueued');

  // Each flag has a new id, so the acknowledgement of an earlier flag does not cover it.
  store.set(carouselEntriesCollection, { ...entry, flag: { id: requestId, reason, flaggedBy: caller.id } });
  return acceptCommand(null, { recordId: entryId, studentIds: [entry.studentId] });
};
