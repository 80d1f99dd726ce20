import NetInfo from '@react-native-community/netinfo';
import { createNetInfoNetwork } from './net-info-network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports %j as connected: %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handler) => handler(state));

  createNetInfoNetwork().onChange(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
