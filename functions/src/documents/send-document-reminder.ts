import { createRefusal } from '@/domain/commands/result';
import { docResponsesCollection, documentsCollection } from '@/domain/documents/document';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { openReader } from '@/functions/src/database/document-reader';
import { loadGroupRelatives } from '@/functions/src/notifications/notification-audience';
import { enqueueNotificationJob } from '@/functions/src/notifications/notification-job';
import { createReminderMessage } from './messages';

export const sendDocumentReminder: CommandHandler<'sendDocumentReminder'> = async (context, { docId }) => {
  const { services, store, school, now } = context;
  const document = await store.get(documentsCollection, docId);
  if (!document) return createRefusal('notFound');
  if (!document.isOpen) return createRefusal('documentClosed');

  // Read outside the transaction, which would otherwise lock every student and relative of the groups.
  const reader = openReader(services.firestore, school.id);
  const [relatives, responses] = await Promise.all([
    loadGroupRelatives(reader, document.groupIds),
    reader.query(docResponsesCollection, { where: [['docId', '==', docId]] }),
  ]);
  const answeredFamilyIds = new Set<string | null>(responses.map(({ familyId }) => familyId));
  const userIds = relatives
    .filter(({ role, familyId }) => role === 'master' && !answeredFamilyIds.has(familyId))
    .map(({ id }) => id);
  if (userIds.length === 0) return createRefusal('documentFullyAnswered');

  store.set(documentsCollection, { ...document, remindedAt: now });
  enqueueNotificationJob(context, { type: 'users', userIds }, createReminderMessage(document));
  return acceptCommand({ familyCount: userIds.length }, { recordId: docId, label: document.title });
};
