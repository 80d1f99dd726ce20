import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '@/domain/time/duration';
import type { Services } from '@/services/services';
import { createPersistedValue } from '@/services/storage/persisted-value';
import type { Unsubscribe } from '@/utils/emitter';
import { reportError } from '@/utils/report-error';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;

export interface ConnectionState {
  /** False when the device has no network, or when the latest request got no answer. */
  isOnline: boolean;
  /** Whether the backend has answered since launch. */
  hasConnected: boolean;
}

export interface ConnectionStore extends StoreApi<ConnectionState> {
  load(): Promise<void>;
  start(): Unsubscribe;
  /** Restarts the Firestore streams, which can stall in the background, and checks the backend. */
  reconnect(): Promise<void>;
}

export function createConnectionStore({
  api,
  clock,
  database,
  network,
  storage,
}: Pick<Services, 'api' | 'clock' | 'database' | 'network' | 'storage'>): ConnectionStore {
  const store = createStore<ConnectionState>(() => ({ isOnline: true, hasConnected: false }));
  const persistedClockOffset = createPersistedValue(storage, 'clockOffsetMs', z.number());
  let hasNetwork = true;
  let pendingCheck: Promise<unknown> | null = null;

  async function checkConnection(): Promise<void> {
    if (!hasNetwork) return;
    await (pendingCheck ??= api.checkConnection().finally(() => (pendingCheck = null)));
  }

  async function restartStreams(): Promise<void> {
    await database.setNetworkEnabled(false);
    if (hasNetwork) await database.setNetworkEnabled(true);
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (isConnected !== hasNetwork) {
      hasNetwork = isConnected;
      store.setState({ isOnline: isConnected });
      database.setNetworkEnabled(isConnected).catch(reportError);
    }
    void checkConnection();
  }

  function handleReachability(isReachable: boolean): void {
    const { isOnline: wasOnline, hasConnected } = store.getState();
    const isOnline = isReachable && hasNetwork;
    if (isOnline !== wasOnline || (isReachable && !hasConnected))
      store.setState({ isOnline, hasConnected: hasConnected || isReachable });
    if (isReachable) persistedClockOffset.save(clock.getOffsetMs()).catch(reportError);
    // After an outage, Firestore's own backoff can wait a minute.
    if (isOnline && !wasOnline) restartStreams().catch(reportError);
  }

  return {
    ...store,
    load: async () => clock.setOffsetMs((await persistedClockOffset.load()) ?? 0),
    start() {
      const subscriptions = [api.onReachability(handleReachability), network.onChange(handleNetworkChange)];
      const timer = setInterval(() => {
        if (!store.getState().isOnline) void checkConnection();
      }, CHECK_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    async reconnect() {
      await Promise.all([restartStreams(), checkConnection()]);
    },
  };
}
