import type { Observer } from '@/services/database/database';
import { hasOpenForm } from '@/stores/open-forms';
import type { Unsubscribe } from '@/utils/emitter';

export const RESUBSCRIBE_DELAY_MS = 5000;

interface RecoveryObserver<T> extends Observer<T> {
  /** Called for every failure, including one that `onError` does not report. */
  onListenerFailure(): void;
}

/**
 * An error state unmounts the forms that depend on the value. While a form is open, a failed listener therefore
 * reports its last value as cached and subscribes again. A failure with no open form is reported as an error.
 */
export function subscribeWithRecovery<T>(
  subscribe: (observer: Observer<T>) => Unsubscribe,
  observer: RecoveryObserver<T>,
): Unsubscribe {
  let latest: { value: T } | null = null;
  let isRecovering = false;
  let resubscribeTimer: ReturnType<typeof setTimeout> | undefined;

  function handleValue(value: T, isFromCache: boolean): void {
    // Firestore evicts a failed listener's documents, so the next listener's cached value can be empty.
    if (isRecovering && isFromCache) return;
    isRecovering = false;
    latest = { value };
    observer.onValue(value, isFromCache);
  }

  function handleError(error: unknown): void {
    observer.onListenerFailure();
    clearTimeout(resubscribeTimer);
    if (!latest || !hasOpenForm()) return observer.onError(error);

    isRecovering = true;
    observer.onValue(latest.value, true);
    resubscribeTimer = setTimeout(() => {
      unsubscribe();
      unsubscribe = subscribe({ onValue: handleValue, onError: handleError });
    }, RESUBSCRIBE_DELAY_MS);
  }

  let unsubscribe = subscribe({ onValue: handleValue, onError: handleError });
  return () => {
    clearTimeout(resubscribeTimer);
    unsubscribe();
  };
}
