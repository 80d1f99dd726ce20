import NetInfo from '@react-native-community/netinfo';
import type { Network } from './network';

export function createNetInfoNetwork(): Network {
  // Reachability is measured against the app's own backend, so NetInfo's requests to a third party are disabled.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, which is not offline.
    onChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
