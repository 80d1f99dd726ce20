/** Lowercases `text` and removes its diacritics. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a function that finds the items whose text contains every word of a query, ignoring case and accents. */
export function createSearchIndex<T>(items: readonly T[], getText: (item: T) => string): (query: string) => T[] {
  const entries = items.map((item) => ({ item, text: normalizeSearchText(getText(item)) }));
  return (query) => {
    const words = normalizeSearchText(query).split(/\s+/);
    return entries.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
  };
}

/** Sorts by name, ignoring case and accents, with "2 A" before "10 A". Intl.Collator is too slow on Hermes. */
export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, key: normalizeSearchText(item.name).replace(/\d+/g, (digits) => digits.padStart(6, '0')) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
