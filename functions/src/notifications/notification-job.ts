import { z } from 'zod';
import { splitIntoBatches } from '@/domain/database/batches';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import {
  notificationsCollection,
  notificationSubjectSchema,
  notificationTextSchema,
} from '@/domain/notifications/notification';
import { DAY_MS } from '@/domain/time/duration';
import { computeSha256, generateId } from '@/functions/src/codes/generate-code';
import { loadSchoolContext, type SchoolContext } from '@/functions/src/commands/context';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import type { ServerServices } from '@/functions/src/services';
import { loadRecipients, type NotificationAudience, notificationAudienceSchema } from './notification-audience';
import { type NotificationContent, notifyUser } from './notify';

const RECIPIENT_BATCH_SIZE = 200;

export const notificationJobsCollection = defineCollection(
  'notificationJobs',
  z.object({
    id: idSchema,
    audience: notificationAudienceSchema,
    subject: notificationSubjectSchema,
    text: z.object({ en: notificationTextSchema, es: notificationTextSchema }),
    createdAt: timestampSchema,
  }),
  { retentionMs: 7 * DAY_MS },
);

/** Notifies a large audience without delaying the command: creating the job triggers `processNotificationJob`. */
export function enqueueNotificationJob(
  { store, now }: SchoolContext,
  audience: NotificationAudience,
  content: NotificationContent,
): void {
  store.set(notificationJobsCollection, { id: generateId(), audience, ...content, createdAt: now });
}

/** Idempotent: notification ids derive from the job and the recipient, and existing rows are skipped. */
export async function processNotificationJob(services: ServerServices, schoolId: string, jobId: string): Promise<void> {
  const reader = openReader(services.firestore, schoolId);
  const job = await reader.get(notificationJobsCollection, jobId);
  if (!job) return;

  // Hashed, because ids with a common prefix would concentrate the writes on one key range.
  const getNotificationId = (userId: string): string => computeSha256(`${jobId}_${userId}`).slice(0, 32);

  for (const recipients of splitIntoBatches(await loadRecipients(reader, job.audience), RECIPIENT_BATCH_SIZE)) {
    await runTransaction(services.firestore, schoolId, async (store) => {
      const [context, existingRows] = await Promise.all([
        loadSchoolContext(services, store, schoolId, job.createdAt),
        store.getMany(
          notificationsCollection,
          recipients.map(({ id }) => getNotificationId(id)),
        ),
      ]);
      const notifiedUserIds = new Set(existingRows.map(({ userId }) => userId));
      for (const recipient of recipients.filter(({ id }) => !notifiedUserIds.has(id))) {
        notifyUser(context, recipient, job, getNotificationId(recipient.id));
      }
    });
  }
}
