import { getLoadedData } from '@/utils/loadable';
import { useFamilyDocuments } from './use-family-documents';

/** The number of documents that the family has not answered. 0 while loading, and for a user with no family. */
export function usePendingDocumentCount(): number {
  return getLoadedData(useFamilyDocuments())?.pendingDocuments.length ?? 0;
}
