import { useMemo } from 'react';
import { createSearchIndex } from '@/domain/text/search';

/**
 * Filters `items` by `query`, ignoring case and accents. `getText` must keep its identity between renders.
 *
 * `query` is not deferred. FlashList stores its `data` during render, so after an interrupted concurrent render it
 * reads the rows on screen from the shorter result and throws.
 */
export function useSearch<T>(items: readonly T[], getText: (item: T) => string, query: string): T[] {
  const searchItems = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  return useMemo(() => searchItems(query), [searchItems, query]);
}
