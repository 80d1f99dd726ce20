import type { PushData, PushMessage } from '@/domain/notifications/push';
import type { LocalNotifications } from '@/services/local-notifications/local-notifications';
import { createEmitter } from '@/utils/emitter';

export interface FakeLocalNotifications extends LocalNotifications {
  getMessages(): PushMessage[];
  getBadgeCount(): number;
  pressMessage(message: PushMessage): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const presses = createEmitter<PushData>();
  let messages: PushMessage[] = [];
  let badgeCount = 0;
  return {
    getMessages: () => messages,
    getBadgeCount: () => badgeCount,
    hasPermission: async () => true,
    requestPermission: async () => true,
    onPress: presses.subscribe,
    async displayMessage(message) {
      messages = [...messages, message];
    },
    async setBadgeCount(count) {
      badgeCount = count;
    },
    async clearAll() {
      messages = [];
      badgeCount = 0;
    },
    pressMessage(message) {
      messages = messages.filter(({ data }) => data.notificationId !== message.data.notificationId);
      presses.emit(message.data);
    },
  };
}
