import axios from 'axios';
import { NativeModules } from 'react-native';
import '@/tests/support/mock-net-info-module';
import { emitBackgroundPress, nativeNotifee } from '@/tests/support/mock-notifee-module';

jest.mock('expo-application/build/ExpoApplication', () => ({ nativeApplicationVersion: '1.4.0' }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-view-shot/src/RNViewShot', () => ({}));

NativeModules.NfcManager = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.RNCAsyncStorage = {};

// The libraries read NativeModules when they load.
const { createDeviceServices } = jest.requireActual('./create-device-services');

const clients = { auth: {}, firestore: {}, functions: axios.create() };

beforeEach(() => nativeNotifee.getInitialNotification.mockResolvedValue(null));

it('reports the version of the installed binary', () => {
  expect(createDeviceServices(clients).appVersion).toBe('1.4.0');
});

it('keeps a notification press that arrives before anything renders', async () => {
  const { localNotifications } = createDeviceServices(clients);
  await emitBackgroundPress({ id: 'first', data: { type: 'student', id: 'sofia' } });
  const listener = jest.fn();

  localNotifications.onPress(listener);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ notificationId: 'first' }));
});
