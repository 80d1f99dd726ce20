import { useStore } from 'zustand';
import { useAppStores } from '@/contexts/stores-context';

export function useQrPublicKey(): string | null {
  return useStore(useAppStores().appConfig, (state) => state.appConfig?.qrPublicKey ?? null);
}
