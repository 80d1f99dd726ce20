import { useEffect, useState } from 'react';

export const REMOVAL_DELAY_MS = 2000;

interface DeferredRemovals<T> {
  /** `items`, and each removed item at its previous index. */
  rows: readonly T[];
  isRemoved(row: T): boolean;
}

/**
 * Keeps removed items for up to `REMOVAL_DELAY_MS`, then drops them together. However often items are removed, the
 * rows below them therefore move at most once in that time. `items` must be memoized.
 */
export function useDeferredRemovals<T>(items: readonly T[], getKey: (item: T) => string): DeferredRemovals<T> {
  const [state, setState] = useState({ items, rows: items });
  const currentKeys = new Set(items.map(getKey));
  const isRemoved = (row: T): boolean => !currentKeys.has(getKey(row));
  const hasRemovedRows = state.rows.some(isRemoved);

  if (items !== state.items) {
    const rows = [...items];
    for (const [index, row] of state.rows.entries()) {
      if (isRemoved(row)) rows.splice(index, 0, row);
    }
    setState({ items, rows });
  }

  useEffect(() => {
    if (!hasRemovedRows) return;
    const timer = setTimeout(() => setState((current) => ({ ...current, rows: current.items })), REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasRemovedRows]);

  return { rows: state.rows, isRemoved };
}
