import { useIsFocused } from '@react-navigation/native';
import { useIsBlocked } from '@/contexts/blocked-context';

/** Whether the screen is focused and no blocking screen, such as the lock, covers it. */
export function useIsScreenVisible(): boolean {
  const isBlocked = useIsBlocked();
  return useIsFocused() && !isBlocked;
}
