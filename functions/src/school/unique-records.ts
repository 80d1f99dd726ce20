import type { Collection, StoredDocument } from '@/domain/database/collection';
import { normalizeSearchText } from '@/domain/text/search';
import type { DocumentStore } from '@/functions/src/database/document-store';

const MAX_COMPARED_RECORD_COUNT = 2000;

/** Returns the records that the one being saved must differ from, or null when no record has a non-null `id`. */
export async function loadOtherRecords<T extends StoredDocument>(
  store: DocumentStore,
  collection: Collection<T>,
  id: string | null,
): Promise<T[] | null> {
  if (id !== null && !(await store.get(collection, id))) return null;
  const records = await store.query(collection, { limit: MAX_COMPARED_RECORD_COUNT });
  return records.filter((record) => record.id !== id);
}

/** Ignores case and accents. */
export function isNameInUse(records: readonly { name: string }[], name: string): boolean {
  return records.some((record) => normalizeSearchText(record.name) === normalizeSearchText(name));
}
