/** Formats a normalized tag id as "04 A2 5B 1C". */
export function formatTagId(tagId: string): string {
  return tagId.replace(/(..)(?=.)/g, '$1 ');
}
