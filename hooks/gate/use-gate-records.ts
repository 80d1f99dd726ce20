import { useStore } from 'zustand';
import { useAppStores, useGateStore } from '@/contexts/stores-context';
import type { GateRecords } from '@/domain/gate/gate-records';
import { useIsOnline } from '@/hooks/data/use-is-online';
import type { Loadable } from '@/utils/loadable';

/** One collection of the gate directory, by id. For staff and admins; it costs no request. */
export function useGateCollection<Name extends keyof GateRecords>(name: Name): GateRecords[Name] {
  return useStore(useGateStore(), ({ records }) => records[name]);
}

/** Ready once the directory has been downloaded completely, in this run or an earlier one. */
export function useDirectoryStatus(): Loadable<null> {
  const { directory } = useGateStore();
  const { reconnect } = useAppStores().connection;
  const state = useStore(directory, (current) => current.state);
  const hasSynced = useStore(directory, ({ syncedAt }) => syncedAt !== null);
  const isOnline = useIsOnline();

  if (state === 'loading') return { status: 'loading' };
  if (hasSynced) return { status: 'ready', data: null, isFromCache: state !== 'live' };
  if (state === 'failed') return { status: 'error', retry: reconnect };
  return isOnline ? { status: 'loading' } : { status: 'offline', retry: reconnect };
}

/** The whole gate directory. The component renders again on every change; prefer `useGateCollection` in lists. */
export function useLoadableGateRecords(): Loadable<GateRecords> {
  const status = useDirectoryStatus();
  const records = useStore(useGateStore(), (state) => state.records);
  return status.status === 'ready' ? { ...status, data: records } : status;
}
