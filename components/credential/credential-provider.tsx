import { type ReactNode, useEffect, useState } from 'react';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { CredentialStoreContext } from '@/contexts/stores-context';
import { MINUTE_MS } from '@/domain/time/duration';
import { useQrPublicKey } from '@/hooks/account/use-qr-public-key';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useNow } from '@/hooks/time/use-now';
import { createCredentialStore } from '@/stores/credential-store';

const CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/** Keeps the QR tokens current whenever the app is open, so that they exist before the signal is lost. */
export function CredentialProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { qrSubjectId } = useAccount().user;
  const qrPublicKey = useQrPublicKey();
  const isOnline = useIsOnline();
  const checkTime = useNow(CHECK_INTERVAL_MS);
  const [store] = useState(() => createCredentialStore(services));

  useEffect(
    () => void store.refreshTokens(qrSubjectId, qrPublicKey),
    [store, qrSubjectId, qrPublicKey, isOnline, checkTime],
  );

  return <CredentialStoreContext value={store}>{children}</CredentialStoreContext>;
}
