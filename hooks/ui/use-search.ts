import { useDeferredValue, useMemo } from 'react';
import { createSearchIndex } from '@/domain/text/search';

/** Filters `items` by `query`, ignoring case and accents. `getText` must keep its identity between renders. */
export function useSearch<T>(items: readonly T[], getText: (item: T) => string, query: string): T[] {
  const searchItems = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => searchItems(deferredQuery), [searchItems, deferredQuery]);
}
