import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useAppStores } from '@/contexts/stores-context';

/** Connects the lock to the app's state. Call it once, at the root. */
export function useSessionLock(): { isLocked: boolean; isContentHidden: boolean } {
  const { lock } = useAppStores().session;
  const isLocked = useStore(lock, (state) => state.isLocked);
  const isContentHidden = useStore(lock, ({ isEnabled, backgroundedAt }) => isEnabled && backgroundedAt !== null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', lock.handleAppState);
    return () => subscription.remove();
  }, [lock]);

  return { isLocked, isContentHidden };
}
