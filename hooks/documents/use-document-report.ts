import {
  type DocResponse,
  docResponsesCollection,
  documentsCollection,
  type SchoolDocument,
} from '@/domain/documents/document';
import { type DocumentProgress, getDocumentProgress } from '@/domain/documents/document-progress';
import { useDocument } from '@/hooks/data/use-document';
import { useQuery } from '@/hooks/data/use-query';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';

/** More than the families of the largest supported school. */
const MAX_RESPONSE_COUNT = 5000;

export interface DocumentReport extends DocumentProgress {
  document: SchoolDocument;
  /** Newest first. */
  responses: DocResponse[];
}

/** Who has answered a document and who has not, for admins. The data is null for a deleted document. */
export function useDocumentReport(docId: string): Loadable<DocumentReport | null> {
  const students = useGateCollection('students');
  const families = useGateCollection('families');
  const sources = combineLoadables(
    useDocument(documentsCollection, docId),
    useQuery(docResponsesCollection, {
      where: [['docId', '==', docId]],
      orderBy: [['confirmedAt', 'desc']],
      limit: MAX_RESPONSE_COUNT,
    }),
    useDirectoryStatus(),
  );
  return mapLoadable(
    sources,
    ([document, responses]) =>
      document && { document, responses, ...getDocumentProgress(document, responses, { students, families }) },
  );
}
