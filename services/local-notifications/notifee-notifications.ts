import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '@/constants/theme';
import { type PushData, pushDataSchema } from '@/domain/notifications/push';
import { reportError } from '@/utils/report-error';
import type { LocalNotifications } from './local-notifications';

const CHANNEL_ID = 'school';
/** The name of a drawable in assets/android. */
const SMALL_ICON = 'notification_icon';

/** Notifee renders the title and the body as HTML on Android, and both can contain text that a user wrote. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Call at startup, outside React: Notifee requires its background handler to be registered that early. */
export function createNotifeeNotifications(): LocalNotifications {
  let pressListener: ((data: PushData) => void) | null = null;
  let undeliveredPress: PushData | null = null;
  let lastPressedId: string | null = null;

  function handlePress(notification: Notification | undefined): void {
    const { data } = pushDataSchema.safeParse({ notificationId: notification?.id, subject: notification?.data });
    // A launch can report one press both as an event and as the initial notification.
    if (!data || data.notificationId === lastPressedId) return;
    lastPressedId = data.notificationId;
    if (pressListener) pressListener(data);
    else undeliveredPress = data;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then((initial) => handlePress(initial?.notification), reportError);

  return {
    async requestPermission(channelName) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      return isAuthorized(await notifee.requestPermission());
    },
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()) && !(await notifee.isChannelBlocked(CHANNEL_ID)),
    async displayMessage({ title, body, data }) {
      await notifee.displayNotification({
        id: data.notificationId,
        title: encodeText(title),
        body: encodeText(body),
        data: data.subject,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: SMALL_ICON,
          color: LIGHT_COLORS.primary,
          showTimestamp: true,
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: encodeText(body || title) },
        },
        ios: { sound: 'default' },
      });
    },
    setBadgeCount: (count) => notifee.setBadgeCount(count),
    async clearAll() {
      await Promise.all([notifee.cancelAllNotifications(), notifee.setBadgeCount(0)]);
    },
    onPress(listener) {
      pressListener = listener;
      if (undeliveredPress) listener(undeliveredPress);
      undeliveredPress = null;
      return () => {
        pressListener = null;
      };
    },
  };
}
