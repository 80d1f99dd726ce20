import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import { getScanStatus, type ScanStatus } from '@/stores/gate/queued-scan';

export function useScanCount(...statuses: ScanStatus[]): number {
  return useStore(
    useGateStore().queue,
    ({ scans }) => scans.filter((scan) => statuses.includes(getScanStatus(scan))).length,
  );
}

export function useUnsentScanCount(): number {
  return useScanCount('waiting');
}
