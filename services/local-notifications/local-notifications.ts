import type { PushData, PushMessage } from '@/domain/notifications/push';
import type { Unsubscribe } from '@/utils/emitter';

export interface LocalNotifications {
  /** `channelName` appears in Android's notification settings. Returns whether notifications are allowed. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Shows no prompt. False also when the user has turned off the app's Android channel. */
  hasPermission(): Promise<boolean>;
  displayMessage(message: PushMessage): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the displayed notifications and the badge. */
  clearAll(): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(listener: (data: PushData) => void): Unsubscribe;
}
