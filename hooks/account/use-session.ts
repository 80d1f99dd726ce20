import { useStore } from 'zustand';
import { useAppStores } from '@/contexts/stores-context';
import type { Session } from '@/stores/session-store';

export function useSession(): Session {
  return useStore(useAppStores().session, (state) => state.session);
}
