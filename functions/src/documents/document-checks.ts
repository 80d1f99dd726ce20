import { docResponsesCollection } from '@/domain/documents/document';
import { groupsCollection } from '@/domain/school/group';
import type { DocumentReader } from '@/functions/src/database/document-reader';

export async function hasResponses(reader: DocumentReader, docId: string): Promise<boolean> {
  const responses = await reader.query(docResponsesCollection, { where: [['docId', '==', docId]], limit: 1 });
  return responses.length > 0;
}

/** False when `groupIds` repeats an id or names a group that the school does not have. */
export async function areExistingGroups(reader: DocumentReader, groupIds: readonly string[]): Promise<boolean> {
  const groups = await reader.getMany(groupsCollection, groupIds);
  return groups.length === groupIds.length;
}
