import { useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppStores } from '@/contexts/stores-context';
import { isPermissionDenied, type Observer } from '@/services/database/database';
import type { Unsubscribe } from '@/utils/emitter';
import { createReadyLoadable, type Loadable } from '@/utils/loadable';
import { subscribeWithRecovery } from './subscribe-with-recovery';
import { useIsOnline } from './use-is-online';

const SERVER_TIMEOUT_MS = 10_000;

type Update<T> = { key: string } & (
  { type: 'error'; isDenied: boolean } | { type: 'value'; data: T; isFromCache: boolean; isConfirmed: boolean }
);

function isEmpty(data: unknown): boolean {
  return data === null || (Array.isArray(data) && data.length === 0);
}

/** Subscribes again whenever `subscriptionKey` changes. A denied read gives `deniedValue`, or an error without one. */
export function useSubscription<T>(
  subscriptionKey: string,
  subscribe: (observer: Observer<T>) => Unsubscribe,
  deniedValue?: T,
): Loadable<T> {
  const { connection, session } = useAppStores();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [latestUpdate, setLatestUpdate] = useState<Update<T> | null>(null);
  const [timedOutKey, setTimedOutKey] = useState<string | null>(null);
  const key = `${attemptCount}:${subscriptionKey}`;
  const startSubscription = useLatestCallback(subscribe);

  useEffect(() => {
    let isConfirmed = false;
    const timer = setTimeout(() => setTimedOutKey(key), SERVER_TIMEOUT_MS);
    const unsubscribe = subscribeWithRecovery(startSubscription, {
      onValue(data, isFromCache) {
        isConfirmed ||= !isFromCache;
        if (isConfirmed) clearTimeout(timer);
        setLatestUpdate({ key, type: 'value', data, isFromCache, isConfirmed });
      },
      onError: (error) => setLatestUpdate({ key, type: 'error', isDenied: isPermissionDenied(error) }),
      // Deleting or suspending the account denies this listener, which can hold back the user document's update.
      onListenerFailure: () => session.reloadAccount(),
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [key, startSubscription, session]);

  const update = latestUpdate?.key === key ? latestUpdate : null;
  const isWaiting = isOnline && timedOutKey !== key;

  return useMemo(() => {
    const retrySubscription = (): void => {
      setAttemptCount((count) => count + 1);
      void connection.reconnect();
    };
    if (update?.type === 'error') {
      if (update.isDenied && deniedValue !== undefined) return createReadyLoadable(deniedValue);
      return { status: 'error', retry: retrySubscription };
    }
    // An empty cache says nothing about the server, so it must not look like an empty list.
    if (update && (update.isConfirmed || !isEmpty(update.data)))
      return { status: 'ready', data: update.data, isFromCache: update.isFromCache };
    return isWaiting ? { status: 'loading' } : { status: 'offline', retry: retrySubscription };
  }, [update, isWaiting, connection, deniedValue]);
}
