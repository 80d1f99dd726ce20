import type { Unsubscribe } from '@/utils/emitter';

export interface Network {
  /** Calls `listener` with the current state, and on every change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
