import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { createEntryQuery } from '@/domain/carousel/entry-query';
import { buildQueue, type QueueItem } from '@/domain/carousel/queue';
import { type Island, islandsCollection, MAX_ISLAND_COUNT } from '@/domain/school/island';
import { sortByName } from '@/domain/text/search';
import { useQuery } from '@/hooks/data/use-query';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';
import { useDeliveredCount } from './use-delivered-count';

export interface ViewerBoard {
  islands: Island[];
  queue: QueueItem[];
  deliveredCount: number;
}

/** Reads Firestore directly, because the viewer role has no gate directory. */
export function useViewerBoard(): Loadable<ViewerBoard> {
  const islands = useQuery(islandsCollection, { limit: MAX_ISLAND_COUNT });
  const schoolDay = useSchoolDay();
  const entries = useQuery(carouselEntriesCollection, createEntryQuery(schoolDay, 'queued'));
  const deliveredCount = useDeliveredCount(schoolDay, entries);
  return mapLoadable(combineLoadables(islands, entries), ([loadedIslands, loadedEntries]) => ({
    islands: sortByName(loadedIslands),
    queue: buildQueue(loadedEntries),
    deliveredCount,
  }));
}
