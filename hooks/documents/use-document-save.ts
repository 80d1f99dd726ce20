import type { DocumentFields, SchoolDocument } from '@/domain/documents/document';
import { useCommand } from '@/hooks/data/use-command';
import { type Upload, useUpload } from '@/hooks/media/use-upload';

interface DocumentSave extends Pick<Upload, 'progress' | 'refusal'> {
  /** Null `pdfBytes` keeps the current PDF. Resolves to false for a refusal, and for a new document with no PDF. */
  saveDocument(fields: DocumentFields, pdfBytes: Uint8Array | null): Promise<boolean>;
}

/** Updates `document`, or publishes a new one when it is null. */
export function useDocumentSave(document: SchoolDocument | null): DocumentSave {
  const { uploadFile, progress, refusal: uploadRefusal } = useUpload('document');
  const publishCommand = useCommand('publishDocument');
  const updateCommand = useCommand('updateDocument');

  async function saveDocument(fields: DocumentFields, pdfBytes: Uint8Array | null): Promise<boolean> {
    const upload = pdfBytes && (await uploadFile(pdfBytes));
    if (upload && !upload.isAccepted) return false;
    const pdfUrl = upload?.output ?? document?.pdfUrl;
    if (pdfUrl === undefined) return false;

    const result = document
      ? await updateCommand.runCommand({ ...fields, pdfUrl, docId: document.id })
      : await publishCommand.runCommand({ ...fields, pdfUrl });
    return result.isAccepted;
  }

  return { saveDocument, progress, refusal: uploadRefusal ?? publishCommand.refusal ?? updateCommand.refusal };
}
