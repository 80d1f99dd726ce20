// Replaces the native module of Notifee. Import it before the library, which reads NativeModules when it loads.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
const PRESS_EVENT_TYPE = 1;

const headlessTaskProviders = new Map();
AppRegistry.registerHeadlessTask = (taskName, provider) => headlessTaskProviders.set(taskName, provider);

export const nativeNotifee = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  requestPermission: jest.fn(),
  setBadgeCount: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = nativeNotifee;

export function emitForegroundPress(notification: object) {
  DeviceEventEmitter.emit(EVENT_NAME, { type: PRESS_EVENT_TYPE, detail: { notification } });
}

/** Android starts a headless task. iOS emits an event. */
export async function emitBackgroundPress(notification: object) {
  const event = { type: PRESS_EVENT_TYPE, detail: { notification } };
  if (Platform.OS === 'android') await headlessTaskProviders.get(EVENT_NAME)()(event);
  else DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
}
