import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { createRequiredTextSchema, idSchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';
import type { Student } from '@/domain/school/student';

const MAX_DOCUMENT_GROUP_COUNT = 300;

/** The fields that an admin edits, besides the PDF. */
export const documentFieldsSchema = z.object({
  title: createRequiredTextSchema(100),
  groupIds: z.array(idSchema).min(1, 'chooseOne').max(MAX_DOCUMENT_GROUP_COUNT, 'tooMany'),
  requiresSignature: z.boolean(),
  /** A closed document keeps its responses, accepts no more, and is pending for no family. */
  isOpen: z.boolean(),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

const schoolDocumentSchema = documentFieldsSchema.extend({
  id: idSchema,
  pdfUrl: mediaUrlSchema,
  pdfSha256: z.string(),
  publishedAt: timestampSchema,
  remindedAt: timestampSchema.nullable(),
});
/** The spec's Document, renamed because `Document` is a global type. */
export type SchoolDocument = z.infer<typeof schoolDocumentSchema>;
export const documentsCollection = defineCollection('documents', schoolDocumentSchema);

/** Copies the title, the groups and the PDF as the family accepted them. */
const docResponseSchema = schoolDocumentSchema
  .pick({ title: true, groupIds: true, pdfUrl: true, pdfSha256: true })
  .extend({
    /** `getResponseId(docId, familyId)`. */
    id: idSchema,
    docId: idSchema,
    familyId: idSchema,
    userId: idSchema,
    confirmedAt: timestampSchema,
    signatureUrl: mediaUrlSchema.nullable(),
  });
export type DocResponse = z.infer<typeof docResponseSchema>;
export const docResponsesCollection = defineCollection('docResponses', docResponseSchema);

/** Deterministic, so that a family has at most one response per document. */
export function getResponseId(docId: string, familyId: string): string {
  return `${docId}_${familyId}`;
}

export function createDocResponse(
  { id: docId, title, groupIds, pdfUrl, pdfSha256 }: SchoolDocument,
  fields: Pick<DocResponse, 'familyId' | 'userId' | 'confirmedAt' | 'signatureUrl'>,
): DocResponse {
  return { id: getResponseId(docId, fields.familyId), docId, title, groupIds, pdfUrl, pdfSha256, ...fields };
}

export function isAddressedToStudent(document: Pick<SchoolDocument, 'groupIds'>, student: Student): boolean {
  return student.status === 'enrolled' && student.groupId !== null && document.groupIds.includes(student.groupId);
}

export function listPendingDocuments(
  documents: readonly SchoolDocument[],
  familyResponses: readonly DocResponse[],
): SchoolDocument[] {
  const answeredIds = new Set(familyResponses.map(({ docId }) => docId));
  return documents.filter(({ id, isOpen }) => isOpen && !answeredIds.has(id));
}
