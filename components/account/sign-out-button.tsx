import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { GateStoreContext, useAppStores } from '@/contexts/stores-context';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { useUnsentScanCount } from '@/hooks/gate/use-scan-queue';

function GateWarnings(): ReactNode {
  const { t } = useTranslation();
  const unsentScanCount = useUnsentScanCount();
  const isOnline = useIsOnline();
  return (
    <>
      {unsentScanCount > 0 && (
        <Notice tone="warning" message={t('account.signOut.unsentScans', { count: unsentScanCount })} />
      )}
      {!isOnline && <Notice tone="danger" message={t('account.signOut.gateOffline')} />}
    </>
  );
}

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppStores();
  const isGate = useContext(GateStoreContext) !== null;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          onConfirm={session.signOut}
          onClose={() => setIsConfirming(false)}
        >
          {isGate && <GateWarnings />}
        </ConfirmSheet>
      )}
    </>
  );
}
