import { z } from 'zod';
import { usersCollection } from '@/domain/account/user';
import { splitIntoBatches } from '@/domain/database/batches';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import {
  notificationsCollection,
  notificationSubjectSchema,
  notificationTextSchema,
} from '@/domain/notifications/notification';
import { DAY_MS } from '@/domain/time/duration';
import { generateId } from '@/functions/src/codes/generate-code';
import { computeSha256 } from '@/functions/src/codes/sha256';
import { loadSchoolContext, type SchoolContext } from '@/functions/src/commands/context';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import type { ServerServices } from '@/functions/src/services';
import { deleteNotifications } from './delete-notifications';
import { loadRecipients, type NotificationAudience, notificationAudienceSchema } from './notification-audience';
import { type NotificationContent, notifyUser } from './notify';

export const RECIPIENT_BATCH_SIZE = 200;

const deliveryJobSchema = z.object({
  id: idSchema,
  audience: notificationAudienceSchema,
  /** The author, who is not notified. */
  senderId: idSchema.nullable(),
  subject: notificationSubjectSchema,
  text: z.object({ en: notificationTextSchema, es: notificationTextSchema }),
  createdAt: timestampSchema,
});
type DeliveryJob = z.infer<typeof deliveryJobSchema>;

const retractionJobSchema = z.object({ id: idSchema, retractedJobId: idSchema });

export const notificationJobsCollection = defineCollection(
  'notificationJobs',
  z.union([deliveryJobSchema, retractionJobSchema]),
  { retentionMs: 7 * DAY_MS },
);

/** Hashed, because ids with a common prefix would concentrate the writes on one key range. */
export function getJobNotificationId(jobId: string, userId: string): string {
  return computeSha256(`${jobId}_${userId}`).slice(0, 32);
}

/**
 * Notifies a large audience without delaying the command: creating the job triggers `processNotificationJob`.
 * Returns the job's id.
 */
export function enqueueNotificationJob(
  { store, now }: SchoolContext,
  audience: NotificationAudience,
  content: NotificationContent,
  senderId: string | null = null,
): string {
  const id = generateId();
  store.set(notificationJobsCollection, { id, audience, senderId, ...content, createdAt: now });
  return id;
}

/** Stops the job if it is still running, and enqueues the deletion of the notifications that it wrote. */
export function retractNotificationJob({ store }: SchoolContext, jobId: string): void {
  store.delete(notificationJobsCollection, jobId);
  store.set(notificationJobsCollection, { id: generateId(), retractedJobId: jobId });
}

async function deliverNotifications(services: ServerServices, schoolId: string, job: DeliveryJob): Promise<void> {
  const audienceUsers = await loadRecipients(openReader(services.firestore, schoolId), job.audience);
  const recipients = audienceUsers.filter(({ id }) => id !== job.senderId);

  for (const batch of splitIntoBatches(recipients, RECIPIENT_BATCH_SIZE)) {
    await runTransaction(services.firestore, schoolId, async (store) => {
      const notificationIds = batch.map(({ id }) => getJobNotificationId(job.id, id));
      const [context, currentJob, existingRows] = await Promise.all([
        loadSchoolContext(services, store, schoolId, job.createdAt),
        store.get(notificationJobsCollection, job.id),
        store.getMany(notificationsCollection, notificationIds),
      ]);
      const isRetracted = currentJob === null;
      if (isRetracted) return;

      const notifiedUserIds = new Set(existingRows.map(({ userId }) => userId));
      for (const recipient of batch.filter(({ id }) => !notifiedUserIds.has(id))) {
        notifyUser(context, recipient, job, getJobNotificationId(job.id, recipient.id));
      }
    });
  }
}

async function retractNotifications({ firestore }: ServerServices, schoolId: string, jobId: string): Promise<void> {
  // Every user, because the audience can have changed since the delivery.
  const users = await openReader(firestore, schoolId).query(usersCollection, {});
  const notificationIds = users.map(({ id }) => getJobNotificationId(jobId, id));
  await deleteNotifications(firestore, schoolId, notificationIds);
}

/** Idempotent: notification ids derive from the job and the recipient, and existing rows are skipped. */
export async function processNotificationJob(services: ServerServices, schoolId: string, jobId: string): Promise<void> {
  const job = await openReader(services.firestore, schoolId).get(notificationJobsCollection, jobId);
  if (!job) return;
  if ('retractedJobId' in job) await retractNotifications(services, schoolId, job.retractedJobId);
  else await deliverNotifications(services, schoolId, job);
}
