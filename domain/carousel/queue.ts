import type { Island } from '@/domain/school/island';
import { sortByName } from '@/domain/text/search';
import type { CarouselEntry } from './carousel-entry';

export interface QueueItem {
  entry: CarouselEntry;
  /** 1-based, within the entry's island. */
  position: number;
}

/** Returns the queued entries ordered by `createdAt`, with their derived positions. */
export function buildQueue(entries: Iterable<CarouselEntry>): QueueItem[] {
  const countByIslandId = new Map<string, number>();
  return [...entries]
    .filter((entry) => entry.status === 'queued')
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1))
    .map((entry) => {
      const position = (countByIslandId.get(entry.islandId) ?? 0) + 1;
      countByIslandId.set(entry.islandId, position);
      return { entry, position };
    });
}

/** Returns the island where a student of `familyId` is queued, or else the island with the shortest queue. */
export function suggestIsland(
  islands: Iterable<Island>,
  queue: readonly QueueItem[],
  familyId: string | null,
): Island | null {
  const countEntries = (island: Island): number => queue.filter(({ entry }) => entry.islandId === island.id).length;
  const sortedIslands = sortByName([...islands]).sort((first, second) => countEntries(first) - countEntries(second));
  const siblingItem = queue.find(({ entry }) => familyId !== null && entry.familyId === familyId);
  return sortedIslands.find((island) => island.id === siblingItem?.entry.islandId) ?? sortedIslands[0] ?? null;
}
