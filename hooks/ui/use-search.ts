import { useMemo } from 'react';
import { createSearchIndex } from '@/domain/text/search';

/**
 * Filters `items` by `query`, ignoring case and accents. `getText` must keep its identity between renders.
 *
 * `query` is not deferred. FlashList updates its row indices during render, so an interrupted concurrent render
 * leaves indices that the committed `data` does not have, and the next render throws.
 */
export function useSearch<T>(items: readonly T[], getText: (item: T) => string, query: string): T[] {
  const searchItems = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  return useMemo(() => searchItems(query), [searchItems, query]);
}
