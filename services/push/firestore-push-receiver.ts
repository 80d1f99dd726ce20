import { type PushMessage, pushMessagesCollection, type PushReceiver } from '@/domain/notifications/push';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/utils/emitter';

const MAX_MESSAGE_COUNT = 20;

export function createFirestorePushReceiver({
  api,
  auth,
  clock,
  database,
}: Pick<Services, 'api' | 'auth' | 'clock' | 'database'>): PushReceiver {
  function subscribeToMessages(userId: string, startsAt: number, handler: (message: PushMessage) => void): Unsubscribe {
    const deliveredIds = new Set<string>();
    return database.subscribeToQuery(
      pushMessagesCollection,
      null,
      {
        where: [
          ['userId', '==', userId],
          ['sentAt', '>=', startsAt],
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
  }

  return {
    async register(token) {
      const result = await api.runCommand('registerPushToken', { token });
      if (!result.isAccepted) throw new Error(`registerPushToken was refused with reason (${result.reason})`);
    },

    onMessage(handler) {
      const startsAt = clock.getTime();
      let unsubscribeFromMessages: Unsubscribe | undefined;
      // After a restart the stored session mounts the app before Auth has restored its user.
      const unsubscribeFromUser = auth.onUserChange((userId) => {
        unsubscribeFromMessages?.();
        unsubscribeFromMessages = userId === null ? undefined : subscribeToMessages(userId, startsAt, handler);
      });
      return () => {
        unsubscribeFromUser();
        unsubscribeFromMessages?.();
      };
    },
  };
}
