import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS } from '@/domain/time/duration';
import type { Services } from '@/services/services';
import { ACCOUNT_KEY_PREFIX, createPersistedValue } from '@/services/storage/persisted-value';
import { reportError } from '@/utils/report-error';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** The device time at which the app entered the background. Null in the foreground. */
  backgroundedAt: number | null;
}

/** The biometric lock of the session on this device. Another device of the same user may have no sensor. */
export interface LockStore extends StoreApi<LockState> {
  /** Locks the app when the restored session has the lock enabled. */
  load(): Promise<void>;
  /** Returns to the state of a new session. */
  reset(): void;
  setEnabled(isEnabled: boolean): void;
  unlock(): void;
  handleAppState(appState: string): void;
}

export const LOCK_STORAGE_KEY = `${ACCOUNT_KEY_PREFIX}isLockEnabled`;

export function createLockStore({ clock, storage }: Pick<Services, 'clock' | 'storage'>): LockStore {
  const store = createStore<LockState>(() => ({ isEnabled: false, isLocked: false, backgroundedAt: null }));
  const persistedIsEnabled = createPersistedValue(storage, LOCK_STORAGE_KEY, z.boolean());

  // Ignores `inactive`, which the biometric prompt itself causes on iOS.
  function handleAppState(appState: string): void {
    const { isEnabled, isLocked, backgroundedAt } = store.getState();
    if (appState === 'background') store.setState({ backgroundedAt: backgroundedAt ?? clock.getDeviceTime() });
    if (appState !== 'active' || backgroundedAt === null) return;

    const elapsedMs = clock.getDeviceTime() - backgroundedAt;
    // A negative elapsedMs means that the device's clock was set back, so the real duration is unknown.
    const hasTimedOut = elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
    store.setState({ backgroundedAt: null, isLocked: isLocked || (isEnabled && hasTimedOut) });
  }

  return {
    ...store,
    handleAppState,
    async load() {
      const isEnabled = (await persistedIsEnabled.load()) ?? false;
      store.setState({ isEnabled, isLocked: isEnabled });
    },
    reset: () => store.setState({ isEnabled: false, isLocked: false }),
    setEnabled(isEnabled) {
      store.setState({ isEnabled });
      persistedIsEnabled.save(isEnabled).catch(reportError);
    },
    unlock: () => store.setState({ isLocked: false }),
  };
}
