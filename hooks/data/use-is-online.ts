import { useStore } from 'zustand';
import { useAppStores } from '@/contexts/stores-context';

export function useIsOnline(): boolean {
  return useStore(useAppStores().connection, (state) => state.isOnline);
}
