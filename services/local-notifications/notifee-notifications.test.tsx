import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import { createNotifeeNotifications } from './notifee-notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const data = { notificationId: 'first', subject: { type: 'student', id: 'sofia' } };
const notification = { id: data.notificationId, data: data.subject };

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

it('delivers the press that launched the app to a later listener', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const notifications = createNotifeeNotifications();
  await Promise.resolve();
  const listener = jest.fn();

  notifications.onPress(listener);

  expect(listener).toHaveBeenCalledWith(data);
});

it('delivers a press once when the launch reports it twice', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const listener = jest.fn();
  createNotifeeNotifications().onPress(listener);

  await notifee.onBackgroundEvent.mock.calls[0][0]({ type: EventType.PRESS, detail: { notification } });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('displays a message in the channel that it created', async () => {
  const notifications = createNotifeeNotifications();
  await notifications.requestPermission('School notices');

  await notifications.displayMessage({ title: 'Title', body: 'Body', data });

  expect(notifee.displayNotification.mock.calls[0][0].android.channelId).toBe(
    notifee.createChannel.mock.calls[0][0].id,
  );
});

it('displays a message with a small icon that the Android project has', async () => {
  await createNotifeeNotifications().displayMessage({ title: 'Title', body: 'Body', data });

  const { smallIcon } = notifee.displayNotification.mock.calls[0][0].android;
  expect(existsSync(`assets/android/drawable/${smallIcon}.xml`)).toBe(true);
});

it('reports a denied permission', async () => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await createNotifeeNotifications().requestPermission('School notices')).toBe(false);
});

it.each([
  { status: 'AUTHORIZED', isChannelBlocked: false, expected: true },
  { status: 'AUTHORIZED', isChannelBlocked: true, expected: false },
  { status: 'DENIED', isChannelBlocked: false, expected: false },
  { status: 'NOT_DETERMINED', isChannelBlocked: false, expected: false },
])(
  'has permission: $expected for $status with isChannelBlocked $isChannelBlocked',
  async ({ status, isChannelBlocked, expected }) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await createNotifeeNotifications().hasPermission()).toBe(expected);
  },
);

it('displays markup as text', async () => {
  await createNotifeeNotifications().displayMessage({ title: '<b>', body: '', data });

  expect(notifee.displayNotification.mock.calls[0][0].title).toBe(
    Platform.select({ android: '&lt;b&gt;', ios: '<b>' }),
  );
});
