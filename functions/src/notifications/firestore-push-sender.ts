import DataLoader from 'dataloader';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema } from '@/domain/database/fields';
import { type PushMessage, pushMessagesCollection, type PushSender } from '@/domain/notifications/push';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import type { ServerClock } from '@/functions/src/services';

/** Keyed by user id. */
export const pushInstallationsCollection = defineCollection(
  'pushInstallations',
  z.object({ id: idSchema, tokens: z.array(idSchema) }),
  { location: 'root' },
);

type AddressedMessage = PushMessage & { userId: string };

/** Delivers a message as a short-lived document that the user's running devices listen for. */
export function createFirestorePushSender(firestore: Firestore, clock: ServerClock): PushSender {
  async function sendBatch(messages: readonly AddressedMessage[]): Promise<void[]> {
    const userIds = messages.map(({ userId }) => userId);
    const [installations, sentAt] = await Promise.all([
      openReader(firestore, null).getMany(pushInstallationsCollection, userIds),
      clock.getTime(),
    ]);
    const deliverableMessages = messages.filter(({ userId }) => installations.some(({ id }) => id === userId));
    if (deliverableMessages.length > 0) {
      await runTransaction(firestore, null, async (store) => {
        for (const message of deliverableMessages)
          store.set(pushMessagesCollection, { ...message, id: message.data.notificationId, sentAt });
      });
    }
    return messages.map(() => undefined);
  }

  // The sends that start in one tick share one read and one commit.
  const batcher = new DataLoader(sendBatch, { cache: false, maxBatchSize: 250 });
  return { send: (userId, title, body, data) => batcher.load({ userId, title, body, data }) };
}
