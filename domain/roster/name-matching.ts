import { normalizeSearchText } from '@/domain/text/search';

/** Splits `text` into lowercase words without accents or ASCII punctuation. */
export function getWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/['’]/g, '')
    .split(/[\s!-/:-@[-`{-~¿]+/)
    .filter(Boolean);
}

export function normalizeName(name: string): string {
  return getWords(name).join(' ');
}

/** True when one name contains every word of the other, in any order: "Elena Ruiz" and "Ruiz García, Elena". */
export function isSimilarName(firstName: string, secondName: string): boolean {
  const [shorter = [], longer = []] = [getWords(firstName), getWords(secondName)].sort(
    (first, second) => first.length - second.length,
  );
  const isSpecific = shorter.length >= 2 || (shorter.length === 1 && longer.length === 1);
  return isSpecific && shorter.every((word) => longer.includes(word));
}

/** "4 B", "4-b" and "4° B" have the same key. */
export function getGroupKey(groupName: string): string {
  return getWords(groupName.replace(/[°º]/g, '')).join('');
}
