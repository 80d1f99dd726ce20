import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import { emitBackgroundPress, emitForegroundPress, nativeNotifee } from '@/tests/support/mock-notifee-module';
import { createNotifeeNotifications } from './notifee-notifications';

const IS_ANDROID = Platform.OS === 'android';
const AUTHORIZATION_STATUS = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 };

const data = { notificationId: 'first', subject: { type: 'student', id: 'sofia' } };
const notification = { id: data.notificationId, data: data.subject };
const message = { title: 'Title', body: 'Body', data };

const getDisplayedNotification = () => nativeNotifee.displayNotification.mock.calls[0][0];

beforeEach(() => {
  jest.clearAllMocks();
  nativeNotifee.getInitialNotification.mockResolvedValue(null);
  nativeNotifee.requestPermission.mockResolvedValue({ authorizationStatus: AUTHORIZATION_STATUS.AUTHORIZED });
  nativeNotifee.isChannelBlocked.mockResolvedValue(false);
});

it('delivers the press that launched the app to a later listener', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValue({ notification });
  const notifications = createNotifeeNotifications();
  await Promise.resolve();
  const listener = jest.fn();

  notifications.onPress(listener);

  expect(listener).toHaveBeenCalledWith(data);
});

it('delivers a press once when the launch reports it twice', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValue({ notification });
  const listener = jest.fn();
  createNotifeeNotifications().onPress(listener);
  await Promise.resolve();

  await emitBackgroundPress(notification);

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['foreground', emitForegroundPress],
  ['background', emitBackgroundPress],
])('delivers the data of a displayed message that is pressed in the %s', async (_, emitPress) => {
  const notifications = createNotifeeNotifications();
  const listener = jest.fn();
  notifications.onPress(listener);
  await notifications.displayMessage(message);

  await emitPress(getDisplayedNotification());

  expect(listener).toHaveBeenCalledWith(data);
});

it('reports a denied permission', async () => {
  nativeNotifee.requestPermission.mockResolvedValue({ authorizationStatus: AUTHORIZATION_STATUS.DENIED });

  expect(await createNotifeeNotifications().requestPermission('School notices')).toBe(false);
});

it.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('maps the status %s to hasPermission: %s', async (status, expected) => {
  nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AUTHORIZATION_STATUS[status] });

  expect(await createNotifeeNotifications().hasPermission()).toBe(expected);
});

it('displays markup as text', async () => {
  await createNotifeeNotifications().displayMessage({ title: '<b>', body: '', data });

  expect(getDisplayedNotification().title).toBe(IS_ANDROID ? '&lt;b&gt;' : '<b>');
});

it('removes the displayed notifications', async () => {
  await createNotifeeNotifications().clearAll();

  expect(nativeNotifee.cancelAllNotifications).toHaveBeenCalled();
});

if (IS_ANDROID) {
  it('displays a message in the channel that it created', async () => {
    const notifications = createNotifeeNotifications();
    await notifications.requestPermission('School notices');

    await notifications.displayMessage(message);

    expect(getDisplayedNotification().android.channelId).toBe(nativeNotifee.createChannel.mock.calls[0][0].id);
  });

  it('displays a message with a small icon that the Android project has', async () => {
    await createNotifeeNotifications().displayMessage(message);

    expect(existsSync(`assets/android/drawable/${getDisplayedNotification().android.smallIcon}.xml`)).toBe(true);
  });

  it('has no permission while the channel is blocked', async () => {
    nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AUTHORIZATION_STATUS.AUTHORIZED });
    nativeNotifee.isChannelBlocked.mockResolvedValue(true);

    expect(await createNotifeeNotifications().hasPermission()).toBe(false);
  });
} else {
  it('sets the badge count', async () => {
    await createNotifeeNotifications().setBadgeCount(3);

    expect(nativeNotifee.setBadgeCount).toHaveBeenCalledWith(3);
  });
}
