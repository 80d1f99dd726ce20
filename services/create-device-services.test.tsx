import axios from 'axios';
import { NativeModules } from 'react-native';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-application/build/ExpoApplication', () => ({ nativeApplicationVersion: '1.4.0' }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-view-shot/src/RNViewShot', () => ({}));

NativeModules.NfcManager = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.RNCAsyncStorage = {};

// The libraries read NativeModules when they load.
const { createDeviceServices } = jest.requireActual('./create-device-services');
const notifee = jest.requireMock('@notifee/react-native').default;

const clients = { auth: {}, firestore: {}, functions: axios.create() };

beforeEach(() => jest.clearAllMocks());

it('reports the version of the installed binary', () => {
  expect(createDeviceServices(clients).appVersion).toBe('1.4.0');
});

it('registers the background notification handler before anything renders', () => {
  createDeviceServices(clients);

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});
