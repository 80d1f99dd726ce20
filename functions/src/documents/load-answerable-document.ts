import { createRefusal, type Result } from '@/domain/commands/result';
import {
  createInitialConfirmation,
  createLockRefusal,
  type DocumentConfirmation,
  documentConfirmationsCollection,
  getConfirmationState,
} from '@/domain/documents/confirmation';
import {
  docResponsesCollection,
  documentsCollection,
  getResponseId,
  isAddressedToStudent,
  type SchoolDocument,
} from '@/domain/documents/document';
import type { CommandContext } from '@/functions/src/commands/context';
import { openReader } from '@/functions/src/database/document-reader';
import { loadEnrolledStudents } from '@/functions/src/family/family-records';

/** Refuses unless the document is pending for the caller's family and is not locked. */
export async function loadAnswerableDocument(
  { services, store, school, caller: { familyId }, now }: CommandContext,
  docId: string,
): Promise<Result<{ document: SchoolDocument; confirmation: DocumentConfirmation }>> {
  if (familyId === null) return createRefusal('forbidden');

  const responseId = getResponseId(docId, familyId);
  const [document, response, storedConfirmation, students] = await Promise.all([
    store.get(documentsCollection, docId),
    store.get(docResponsesCollection, responseId),
    store.get(documentConfirmationsCollection, responseId),
    // Outside the transaction, so that the query takes no lock on the students.
    loadEnrolledStudents(openReader(services.firestore, school.id), familyId),
  ]);
  if (!document) return createRefusal('notFound');
  if (response) return createRefusal('documentAlreadyAnswered');
  if (!students.some((student) => isAddressedToStudent(document, student))) return createRefusal('forbidden');
  if (!document.isOpen) return createRefusal('documentClosed');

  const confirmation = storedConfirmation ?? createInitialConfirmation(docId, familyId);
  if (getConfirmationState(confirmation, now) === 'locked') return createLockRefusal(confirmation);
  return { isAccepted: true, output: { document, confirmation } };
}
