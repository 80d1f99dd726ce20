const ISO_15693_BYTE_COUNT = 8;
const ISO_15693_PREFIX = 'E0';

/** Returns the stored form of a tag id: uppercase hexadecimal, in the same byte order on iOS and Android. */
export function normalizeTagId(rawTagId: string): string {
  const tagId = rawTagId.replace(/[\s:-]/g, '').toUpperCase();
  const bytes = tagId.match(/../g) ?? [];
  if (tagId.length !== 2 * ISO_15693_BYTE_COUNT || !tagId.endsWith(ISO_15693_PREFIX)) return tagId;

  // Android reports an ISO 15693 id with its least significant byte first.
  const reversedTagId = bytes.reverse().join('');
  // An id with E0 at both ends does not reveal its byte order, so both platforms take the lesser form.
  return tagId.startsWith(ISO_15693_PREFIX) && tagId < reversedTagId ? tagId : reversedTagId;
}

/** Formats a normalized tag id as "04 A2 5B 1C". */
export function formatTagId(tagId: string): string {
  return tagId.replace(/(..)(?=.)/g, '$1 ');
}
