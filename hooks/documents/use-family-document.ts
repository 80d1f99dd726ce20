import { useAccount } from '@/contexts/account-context';
import { type DocumentConfirmation, documentConfirmationsCollection } from '@/domain/documents/confirmation';
import {
  type DocResponse,
  docResponsesCollection,
  documentsCollection,
  isAddressedToStudent,
  type SchoolDocument,
} from '@/domain/documents/document';
import { useDocument } from '@/hooks/data/use-document';
import { useQuery } from '@/hooks/data/use-query';
import { useFamilyStudents } from '@/hooks/family/use-students-today';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';

export interface FamilyDocument {
  document: SchoolDocument;
  response: DocResponse | null;
  /** Always null for a relative who is not the master. */
  confirmation: DocumentConfirmation | null;
}

/** The data is null for a document that the family has not answered and cannot answer. */
export function useFamilyDocument(docId: string): Loadable<FamilyDocument | null> {
  const { familyId, role } = useAccount().user;
  // A query instead of a read by id: the rules check `familyId`, so they deny a read of a missing document.
  const spec = {
    where: [
      ['familyId', '==', familyId],
      ['docId', '==', docId],
    ],
    limit: 1,
  } as const;
  const sources = combineLoadables(
    useDocument(documentsCollection, docId),
    useQuery(docResponsesCollection, spec),
    useQuery(documentConfirmationsCollection, role === 'master' ? spec : null),
    useFamilyStudents(),
  );

  return mapLoadable(sources, ([document, [response = null], [confirmation = null], students]) => {
    if (!document) return null;
    const isAnswerable = document.isOpen && students.some((student) => isAddressedToStudent(document, student));
    return response || isAnswerable ? { document, response, confirmation } : null;
  });
}
