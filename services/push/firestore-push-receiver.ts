import { pushMessagesCollection, type PushReceiver } from '@/domain/notifications/push';
import type { Services } from '@/services/services';

const MAX_MESSAGE_COUNT = 20;

export function createFirestorePushReceiver({
  api,
  auth,
  clock,
  database,
}: Pick<Services, 'api' | 'auth' | 'clock' | 'database'>): PushReceiver {
  return {
    async register(token) {
      const result = await api.runCommand('registerPushToken', { token });
      if (!result.isAccepted) throw new Error(`registerPushToken was refused with reason (${result.reason})`);
    },

    onMessage(handler) {
      const deliveredIds = new Set<string>();
      return database.subscribeToQuery(
        pushMessagesCollection,
        null,
        {
          where: [
            ['userId', '==', auth.getUserId()],
            ['sentAt', '>=', clock.getTime()],
          ],
          orderBy: [['sentAt', 'desc']],
          limit: MAX_MESSAGE_COUNT,
        },
        {
          onValue(messages) {
            for (const { id, title, body, data } of messages
              .filter((message) => !deliveredIds.has(message.id))
              .reverse()) {
              deliveredIds.add(id);
              handler({ title, body, data });
            }
          },
          // The subscription fails only when the account loses access. Its Notification rows stay unread.
          onError: () => undefined,
        },
      );
    },
  };
}
