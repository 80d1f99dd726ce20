import { type Collection, getCollectionPath, type StoredDocument } from '@/domain/database/collection';
import type { SchoolContext } from '@/functions/src/commands/context';

/**
 * Returns every document whose fields equal `valueByFieldPath`. Unlike `store.query`, it accepts nested paths and
 * its result includes the writes of this transaction.
 */
export async function loadMatchingDocuments<T extends StoredDocument>(
  { services, store, school }: SchoolContext,
  collection: Collection<T>,
  valueByFieldPath: Record<string, string>,
): Promise<T[]> {
  let idQuery = services.firestore.collection(getCollectionPath(collection, school.id)).select();
  for (const [fieldPath, value] of Object.entries(valueByFieldPath)) idQuery = idQuery.where(fieldPath, '==', value);
  const ids = (await idQuery.get()).docs.map(({ id }) => id);
  return store.getMany(collection, ids);
}
