import { createRefusal } from '@/domain/commands/result';
import { documentsCollection } from '@/domain/documents/document';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { deleteMedia } from '@/functions/src/media/media-storage';
import { hasResponses } from './document-checks';

export const deleteDocument: CommandHandler<'deleteDocument'> = async ({ store }, { docId }) => {
  const document = await store.get(documentsCollection, docId);
  if (!document) return createRefusal('notFound');
  if (await hasResponses(store, docId)) return createRefusal('documentHasResponses');

  await deleteMedia(store, document.pdfUrl);
  store.delete(documentsCollection, docId);
  return acceptCommand(null, { recordId: docId, label: document.title });
};
