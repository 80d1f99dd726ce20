import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useMemo } from 'react';
import { GateStoreContext } from '@/contexts/stores-context';
import type { GateStore } from '@/stores/gate/gate-store';

function createPausedStore(store: GateStore): GateStore {
  const ignoreListener = () => () => undefined;
  return { ...store, subscribe: ignoreListener, directory: { ...store.directory, subscribe: ignoreListener } };
}

/** Stops gate updates to `children` while their tab is hidden. Tabs stay mounted, and would recompute on each scan. */
export function FocusedGateScope({ children }: { children: ReactNode }): ReactNode {
  const store = useContext(GateStoreContext);
  const pausedStore = useMemo(() => store && createPausedStore(store), [store]);
  return <GateStoreContext value={useIsFocused() ? store : pausedStore}>{children}</GateStoreContext>;
}
