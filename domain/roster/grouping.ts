/** Lists each item under each of its keys, in input order. */
export function groupByKeys<T, Key>(items: readonly T[], getKeys: (item: T) => readonly Key[]): Map<Key, [T, ...T[]]> {
  const groups = new Map<Key, [T, ...T[]]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns the connected components of the graph in which items that share a key are adjacent, in linear time. */
export function findConnectedComponents<T>(items: readonly T[], getKeys: (item: T) => readonly string[]): T[][] {
  const unvisitedGroups = groupByKeys(items, getKeys);
  const rootByItem = new Map<T, T>();
  for (const root of items) {
    if (rootByItem.has(root)) continue;
    // Iterating a Set also visits the items added during the iteration.
    const component = new Set([root]);
    for (const item of component) {
      rootByItem.set(item, root);
      for (const key of getKeys(item)) {
        unvisitedGroups.get(key)?.forEach((neighbor) => component.add(neighbor));
        unvisitedGroups.delete(key);
      }
    }
  }
  return [...groupByKeys(items, (item) => [rootByItem.get(item)]).values()];
}
