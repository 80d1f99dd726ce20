import { type ReactNode, useEffect, useState } from 'react';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { GateStoreContext, useAppStores } from '@/contexts/stores-context';
import { precomputeVerificationTables } from '@/domain/gate/qr-token';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { usePhotoSources } from '@/hooks/gate/use-gate-records';
import { createGateStore } from '@/stores/gate/gate-store';
import { prefetchPhotos } from '@/stores/gate/prefetch-photos';

/** Keeps the gate directory, its photos and the scan queue synchronized while gate staff are signed in. */
export function GateProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { connection, mediaCache } = useAppStores();
  const { user, school } = useAccount();
  const isOnline = useIsOnline();
  const [store] = useState(() => createGateStore({ services, connection, school, staffId: user.id }));
  const photoSources = usePhotoSources(store);

  useEffect(() => store.start(), [store]);
  useEffect(() => precomputeVerificationTables(), []);
  useEffect(
    () => (isOnline ? prefetchPhotos(mediaCache, photoSources) : undefined),
    [isOnline, mediaCache, photoSources],
  );

  return <GateStoreContext value={store}>{children}</GateStoreContext>;
}
