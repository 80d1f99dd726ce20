import type { Firestore } from 'firebase-admin/firestore';
import { splitIntoBatches } from '@/domain/database/batches';
import { notificationsCollection } from '@/domain/notifications/notification';
import { runTransaction } from '@/functions/src/database/document-store';

/** The index entries of a deleted document count toward the 10 MiB limit of a commit. */
export const DELETION_BATCH_SIZE = 200;

export async function deleteNotifications(
  firestore: Firestore,
  schoolId: string,
  notificationIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(notificationIds, DELETION_BATCH_SIZE)) {
    await runTransaction(firestore, schoolId, async (store) => {
      for (const id of batch) store.delete(notificationsCollection, id);
    });
  }
}
