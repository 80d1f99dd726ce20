import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { createEntryQuery } from '@/domain/carousel/entry-query';
import { buildQueue, type QueueItem } from '@/domain/carousel/queue';
import { type Group, groupsCollection } from '@/domain/school/group';
import { type Island, islandsCollection, MAX_ISLAND_COUNT } from '@/domain/school/island';
import { sortByName } from '@/domain/text/search';
import { useQuery } from '@/hooks/data/use-query';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';
import { useDeliveredCount } from './use-delivered-count';

const MAX_GROUP_COUNT = 500;

export interface ViewerBoard {
  islands: Island[];
  groups: Group[];
  queue: QueueItem[];
  deliveredCount: number;
}

/** Reads Firestore directly, because the viewer role has no gate directory. */
export function useViewerBoard(): Loadable<ViewerBoard> {
  const islands = useQuery(islandsCollection, { limit: MAX_ISLAND_COUNT });
  const groups = useQuery(groupsCollection, { limit: MAX_GROUP_COUNT });
  const schoolDay = useSchoolDay();
  const entries = useQuery(carouselEntriesCollection, createEntryQuery(schoolDay, 'queued'));
  const deliveredCount = useDeliveredCount(schoolDay, entries);
  return mapLoadable(combineLoadables(islands, groups, entries), ([loadedIslands, loadedGroups, loadedEntries]) => ({
    islands: sortByName(loadedIslands),
    groups: loadedGroups,
    queue: buildQueue(loadedEntries),
    deliveredCount,
  }));
}
