import { useMemo } from 'react';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import { buildQueue, type QueueItem } from '@/domain/carousel/queue';
import { useGateCollection } from '@/hooks/gate/use-gate-records';

export function useQueue(): QueueItem[] {
  const entries = useGateCollection('carouselEntries');
  return useMemo(() => buildQueue(entries.values()), [entries]);
}

/** Today's delivered entries, latest first. */
export function useDeliveredEntries(): CarouselEntry[] {
  const entries = useGateCollection('carouselEntries');
  return useMemo(
    () =>
      [...entries.values()]
        .filter(({ status }) => status === 'delivered')
        .sort((first, second) => (second.closedAt ?? 0) - (first.closedAt ?? 0)),
    [entries],
  );
}
