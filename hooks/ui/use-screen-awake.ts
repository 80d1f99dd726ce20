import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

/** Keeps the display on while the screen is focused. Tabs stay mounted, so `useKeepAwake` would never release it. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // The system can refuse the wake lock. The screen works without it.
      const isActive = activateKeepAwakeAsync(tag).then(
        () => true,
        () => false,
      );
      return () => void isActive.then((wasActivated) => (wasActivated ? deactivateKeepAwake(tag) : undefined));
    }, [tag]),
  );
}
