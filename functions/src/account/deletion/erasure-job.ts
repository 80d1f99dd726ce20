import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema } from '@/domain/database/fields';
import { notificationsCollection } from '@/domain/notifications/notification';
import { deleteAuthAccount } from '@/functions/src/account/auth-accounts';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import { deleteUnattachedFiles, uploadUsagesCollection } from '@/functions/src/media/upload-quota';
import { deleteNotifications } from '@/functions/src/notifications/delete-notifications';
import type { ServerServices } from '@/functions/src/services';

/** Keyed by the id of an erased user. Creating a job triggers `processErasureJob`. */
export const erasureJobsCollection = defineCollection('erasureJobs', z.object({ id: idSchema }));

async function deleteInbox(firestore: Firestore, schoolId: string, userId: string): Promise<void> {
  const notifications = await openReader(firestore, schoolId).query(notificationsCollection, {
    where: [['userId', '==', userId]],
  });
  const notificationIds = notifications.map(({ id }) => id);
  await deleteNotifications(firestore, schoolId, notificationIds);
}

/**
 * Deletes what the transaction of `eraseUser` cannot: the Auth account, and data that can exceed one commit.
 * Idempotent, because the trigger repeats it after a failure. The job is deleted last, so it marks unfinished work.
 */
export async function processErasureJob(
  { auth, firestore }: ServerServices,
  schoolId: string,
  userId: string,
): Promise<void> {
  await deleteAuthAccount(auth, userId);
  await deleteInbox(firestore, schoolId, userId);
  await deleteUnattachedFiles(firestore, userId, Infinity);
  await runTransaction(firestore, schoolId, async (store) => {
    store.delete(uploadUsagesCollection, userId);
    store.delete(erasureJobsCollection, userId);
  });
}
