import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { Network } from './network';

export function createNetInfoNetwork(): Network {
  // Reachability is measured against the app's own backend, so NetInfo's requests to a third party are disabled.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // The native modules also report isConnected as false for the type `unknown`, which can have a connection.
    onChange: (listener) => NetInfo.addEventListener(({ type }) => listener(type !== NetInfoStateType.none)),
  };
}
