import type { PushMessage, PushService } from '@/domain/notifications/push';
import { createEmitter } from '@/utils/emitter';

export interface FakePushService extends PushService {
  sentMessages: (PushMessage & { userId: string })[];
}

/** Records every send, and emits those for `deviceUserId` once the device is registered. */
export function createFakePushService(deviceUserId: string): FakePushService {
  const messages = createEmitter<PushMessage>();
  const sentMessages: FakePushService['sentMessages'] = [];
  let isRegistered = false;
  return {
    sentMessages,
    async register() {
      isRegistered = true;
    },
    async send(userId, title, body, data) {
      sentMessages.push({ userId, title, body, data });
      if (isRegistered && userId === deviceUserId) messages.emit({ title, body, data });
    },
    onMessage: messages.subscribe,
  };
}
