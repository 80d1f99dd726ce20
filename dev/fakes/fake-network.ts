import { AxiosError, type AxiosInstance } from 'axios';
import type { Network } from '@/services/network/network';
import { createEmitter } from '@/utils/emitter';

/** `dropResponses`: the device reports a network and the server commits each request, but no response arrives. */
export type NetworkMode = 'online' | 'offline' | 'dropResponses';

export interface FakeNetwork extends Network {
  getMode(): NetworkMode;
  setMode(mode: NetworkMode): void;
}

/** Also fails the requests of `functions`, as a real outage would. */
export function createFakeNetwork(functions: AxiosInstance, initialMode: NetworkMode = 'online'): FakeNetwork {
  const changes = createEmitter<boolean>();
  let mode = initialMode;

  function failInMode<T>(failingMode: NetworkMode, value: T): T {
    if (mode === failingMode) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return value;
  }
  functions.interceptors.request.use((request) => failInMode('offline', request));
  functions.interceptors.response.use((response) => failInMode('dropResponses', response));

  return {
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
      // The device cannot detect dropped responses.
      if (mode !== 'dropResponses') changes.emit(mode === 'online');
    },
    onChange(listener) {
      listener(mode !== 'offline');
      return changes.subscribe(listener);
    },
  };
}
