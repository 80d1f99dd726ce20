import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { carouselEntriesCollection, type CarouselEntry } from '@/domain/carousel/carousel-entry';
import { createEntryQuery } from '@/domain/carousel/entry-query';
import type { Loadable } from '@/utils/loadable';

const MIN_INTERVAL_MS = 2000;

/** Counts on the server after the queue changes, which costs one read per 1,000 entries instead of one per entry. */
export function useDeliveredCount(schoolDay: string, queuedEntries: Loadable<CarouselEntry[]>): number {
  const { database } = useServices();
  const schoolId = useAccount().school.id;
  const [deliveredCount, setDeliveredCount] = useState(0);
  const nextRequestAt = useRef(0);

  useEffect(() => {
    function requestCount(): void {
      nextRequestAt.current = performance.now() + MIN_INTERVAL_MS;
      // A failure keeps the last count. Reconnecting changes `queuedEntries`, which counts again.
      database
        .countDocuments(carouselEntriesCollection, schoolId, createEntryQuery(schoolDay, 'delivered'))
        .then(setDeliveredCount, () => undefined);
    }
    const timer = setTimeout(requestCount, Math.max(0, nextRequestAt.current - performance.now()));
    return () => clearTimeout(timer);
  }, [database, schoolId, schoolDay, queuedEntries]);

  return deliveredCount;
}
