import { router } from 'expo-router';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialCard } from '@/components/credential/credential-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { AccountContext } from '@/contexts/account-context';
import { useAppStores } from '@/contexts/stores-context';
import { GATE_ROLES, hasRole } from '@/domain/account/user';
import { useScreenAwake } from '@/hooks/ui/use-screen-awake';
import { BlockingScreen } from './blocking-screen';

function CachedCredentialScreen({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { connection } = useAppStores();
  useScreenAwake();

  // This screen closes when the connection returns, which can happen while staff are scanning the QR.
  useEffect(
    () =>
      connection.subscribe(({ isOnline }) => {
        if (isOnline) router.navigate('/credential');
      }),
    [connection],
  );

  return (
    <BlockingScreen
      isTab
      title={t('home.tabs.credential')}
      action={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      onBack={onClose}
    >
      <CredentialCard />
      <Notice tone="accent" icon="cloud-offline-outline" message={t('launch.offline.credentialNote')} />
    </BlockingScreen>
  );
}

export function NoConnectionScreen({ onKeepScanning }: { onKeepScanning(): void }): ReactNode {
  const { t } = useTranslation();
  const { connection } = useAppStores();
  const user = useContext(AccountContext)?.user;
  const [isCredentialOpen, setIsCredentialOpen] = useState(false);
  const [retryState, setRetryState] = useState<'idle' | 'pending' | 'failed'>('idle');
  const canScan = user !== undefined && user.isProfileComplete && hasRole(user, GATE_ROLES);
  const signedInMessage = t(canScan ? 'launch.offline.gateMessage' : 'launch.offline.credentialMessage');

  async function retryConnection(): Promise<void> {
    setRetryState('pending');
    await connection.reconnect();
    setRetryState(connection.getState().isOnline ? 'idle' : 'failed');
  }

  if (isCredentialOpen && user) return <CachedCredentialScreen onClose={() => setIsCredentialOpen(false)} />;

  const footer = (
    <>
      {retryState === 'failed' && <Notice tone="warning" message={t('launch.offline.retryFailed')} />}
      {canScan && <Button icon="scan-outline" label={t('launch.offline.keepScanning')} onPress={onKeepScanning} />}
      {user && (
        <Button
          variant={canScan ? 'secondary' : 'primary'}
          icon="qr-code-outline"
          label={t('launch.offline.openCredential')}
          onPress={() => setIsCredentialOpen(true)}
        />
      )}
      <Button
        variant={user ? 'secondary' : 'primary'}
        icon="refresh"
        label={t('common.tryAgain')}
        isLoading={retryState === 'pending'}
        onPress={retryConnection}
      />
    </>
  );
  return (
    <BlockingScreen footer={footer}>
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.load.offline.title')}
        message={user ? signedInMessage : t('common.load.offline.message')}
      />
    </BlockingScreen>
  );
}
