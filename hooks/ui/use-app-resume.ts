import { useEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

export function useAppResume(onResume: () => void): void {
  const handleResume = useLatestCallback(onResume);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleResume();
    });
    return () => subscription.remove();
  }, [handleResume]);
}
