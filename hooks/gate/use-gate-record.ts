import { useStore } from 'zustand';
import { useGateStore } from '@/contexts/stores-context';
import { findById } from '@/domain/directory/directory';
import type { GateRecords } from '@/domain/gate/gate-records';

/** One record of the gate directory. A change to any other record causes no render. */
export function useGateRecord<T>(
  selectCollection: (records: GateRecords) => ReadonlyMap<string, T>,
  id: string | null | undefined,
): T | null {
  return useStore(useGateStore(), ({ records }) => findById(selectCollection(records), id));
}
