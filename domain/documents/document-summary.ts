import type { DocResponse, SchoolDocument } from './document';

export type DocumentStatus = 'toSign' | 'toAccept' | 'closed' | 'signed' | 'accepted';

/** What a list shows of a document or of a response to one. */
export interface DocumentSummary {
  docId: string;
  title: string;
  groupIds: string[];
  status: DocumentStatus;
  /** The time of publication, or of the response. */
  at: number;
}

export function summarizeDocument(document: SchoolDocument): DocumentSummary {
  const { id, title, groupIds, requiresSignature, isOpen, publishedAt } = document;
  const openStatus = requiresSignature ? 'toSign' : 'toAccept';
  return { docId: id, title, groupIds, status: isOpen ? openStatus : 'closed', at: publishedAt };
}

export function summarizeResponse({ docId, title, groupIds, signatureUrl, confirmedAt }: DocResponse): DocumentSummary {
  return { docId, title, groupIds, status: signatureUrl === null ? 'accepted' : 'signed', at: confirmedAt };
}
