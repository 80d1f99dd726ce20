import { createRefusal } from '@/domain/commands/result';
import { documentsCollection, type SchoolDocument } from '@/domain/documents/document';
import { getMediaId } from '@/domain/media/media';
import type { CommandContext } from '@/functions/src/commands/context';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { attachMedia } from '@/functions/src/media/attach-media';
import { type MediaAudience, mediaCollection, type MediaMetadata } from '@/functions/src/media/media-metadata';
import { deleteMedia } from '@/functions/src/media/media-storage';
import { enqueueNotificationJob } from '@/functions/src/notifications/notification-job';
import { areExistingGroups, hasResponses } from './document-checks';
import { createPublicationMessage } from './messages';

/** Grants `groupIds` access to `pdfUrl`, and deletes the PDF that it replaces. Returns null for an unusable URL. */
async function updatePdf(
  context: CommandContext,
  previousPdfUrl: string,
  { pdfUrl, groupIds }: Pick<SchoolDocument, 'pdfUrl' | 'groupIds'>,
): Promise<MediaMetadata | null> {
  const { store } = context;
  const audience: MediaAudience = { type: 'groups', groupIds };
  if (pdfUrl === previousPdfUrl) {
    const currentPdf = await store.get(mediaCollection, getMediaId(pdfUrl));
    if (currentPdf) store.set(mediaCollection, { ...currentPdf, audience });
    return currentPdf;
  }

  const newPdf = await attachMedia(context, pdfUrl, 'document', audience);
  if (newPdf) await deleteMedia(store, previousPdfUrl);
  return newPdf;
}

export const updateDocument: CommandHandler<'updateDocument'> = async (context, { docId, ...fields }) => {
  const { store } = context;
  const previous = await store.get(documentsCollection, docId);
  if (!previous) return createRefusal('notFound');

  const addedGroupIds = fields.groupIds.filter((groupId) => !previous.groupIds.includes(groupId));
  if (!(await areExistingGroups(store, addedGroupIds))) return createRefusal('invalidInput');
  const hasNewTerms = fields.pdfUrl !== previous.pdfUrl || fields.requiresSignature !== previous.requiresSignature;
  if (hasNewTerms && (await hasResponses(store, docId))) return createRefusal('documentTermsFrozen');
  const pdf = await updatePdf(context, previous.pdfUrl, fields);
  if (!pdf) return createRefusal('fileNotFound');

  const document = { ...previous, ...fields, pdfSha256: pdf.sha256 };
  store.set(documentsCollection, document);
  if (document.isOpen && addedGroupIds.length > 0) {
    enqueueNotificationJob(context, { type: 'groups', groupIds: addedGroupIds }, createPublicationMessage(document));
  }
  return acceptCommand(null, { recordId: docId, label: document.title });
};
