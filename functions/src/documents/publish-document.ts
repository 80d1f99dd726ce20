import { createRefusal } from '@/domain/commands/result';
import { documentsCollection, type SchoolDocument } from '@/domain/documents/document';
import { generateId } from '@/functions/src/codes/generate-code';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { attachMedia } from '@/functions/src/media/attach-media';
import { enqueueNotificationJob } from '@/functions/src/notifications/notification-job';
import { areExistingGroups } from './document-checks';
import { createPublicationMessage } from './messages';

export const publishDocument: CommandHandler<'publishDocument'> = async (context, fields) => {
  const { store, now } = context;
  const { groupIds } = fields;
  if (!(await areExistingGroups(store, groupIds))) return createRefusal('invalidInput');
  const pdf = await attachMedia(context, fields.pdfUrl, 'document', { type: 'groups', groupIds });
  if (!pdf) return createRefusal('fileNotFound');

  const document: SchoolDocument = {
    ...fields,
    id: generateId(),
    pdfSha256: pdf.sha256,
    isOpen: true,
    publishedAt: now,
    remindedAt: null,
  };
  store.set(documentsCollection, document);
  enqueueNotificationJob(context, { type: 'groups', groupIds }, createPublicationMessage(document));
  return acceptCommand({ docId: document.id }, { recordId: document.id, label: document.title });
};
