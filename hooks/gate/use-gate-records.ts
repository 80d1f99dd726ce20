import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppStores, useGateStore } from '@/contexts/stores-context';
import type { GateRecords } from '@/domain/gate/gate-records';
import { useIsOnline } from '@/hooks/data/use-is-online';
import type { GateStore } from '@/stores/gate/gate-store';
import type { PhotoSources } from '@/stores/gate/prefetch-photos';
import type { Loadable } from '@/utils/loadable';

/** One collection of the gate directory, by id. For staff and admins; it costs no request. */
export function useGateCollection<Name extends keyof GateRecords>(name: Name): GateRecords[Name] {
  return useStore(useGateStore(), ({ records }) => records[name]);
}

/** The collections whose photos a gate keeps. The result keeps its identity until one of them changes. */
export function usePhotoSources(store: GateStore): PhotoSources {
  return useStore(
    store,
    useShallow(({ records: { users, students, pickupRestrictions } }) => ({ users, students, pickupRestrictions })),
  );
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
