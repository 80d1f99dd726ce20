import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';

export function useUnsentScanCount(): number {
  return useStore(useGateStore().queue, ({ scans }) => scans.filter(({ result }) => result === null).length);
}
