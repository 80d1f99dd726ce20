import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import { type Arrival, listArrivals } from '@/domain/pickup-requests/arrivals';

export function useArrivals(): Arrival[] {
  const gateStore = useGateStore();
  const records = useStore(gateStore, (state) => state.records);
  const requests = useStore(gateStore.directory, (state) => state.records.pickupRequests);
  return useMemo(() => listArrivals(records, requests.values()), [records, requests]);
}
