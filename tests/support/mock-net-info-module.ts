// Replaces the native module of NetInfo. Import it before the library, which reads NativeModules when it loads.
import { DeviceEventEmitter, NativeModules } from 'react-native';

export const nativeNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: jest.fn(),
};
// jest-expo defines RNCNetInfo with a getter, which ignores an assignment.
Object.defineProperty(NativeModules, 'RNCNetInfo', { value: nativeNetInfo });

export function emitNetworkState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}
