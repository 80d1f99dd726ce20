import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { HeroSurface } from '@/components/ui/hero';
import { Logo } from '@/components/ui/logo';
import { layout } from '@/constants/layout';
import { BlockedContext } from '@/contexts/blocked-context';
import { useAppStores } from '@/contexts/stores-context';
import { useRequiredUpdate } from '@/hooks/account/use-required-update';
import { useSessionLock } from '@/hooks/account/use-session-lock';
import { LockScreen } from './lock-screen';
import { NoConnectionScreen } from './no-connection-screen';
import { UpdateRequiredScreen } from './update-required-screen';

/**
 * Covers `children` with "Update required", the lock or "No connection". These are not routes, so no link can
 * navigate past them, and `children` stay mounted, so forms keep their input.
 */
export function AppGuard({ children }: { children: ReactNode }): ReactNode {
  const requiredUpdate = useRequiredUpdate();
  const { isLocked, isContentHidden } = useSessionLock();
  const isOfflineSinceLaunch = useStore(useAppStores().connection, (state) => !state.isOnline && !state.hasConnected);
  const [isScanningOffline, setIsScanningOffline] = useState(false);

  function openScanner(): void {
    setIsScanningOffline(true);
    router.navigate('/scan');
  }

  function renderBlockingScreen(): ReactNode {
    if (requiredUpdate) return <UpdateRequiredScreen {...requiredUpdate} />;
    if (isLocked) return <LockScreen />;
    if (isOfflineSinceLaunch && !isScanningOffline) return <NoConnectionScreen onKeepScanning={openScanner} />;
    return null;
  }

  const blockingScreen = renderBlockingScreen();
  const isBlocked = blockingScreen !== null;

  useEffect(() => {
    if (isBlocked) Keyboard.dismiss();
  }, [isBlocked]);

  return (
    <View style={layout.fill}>
      <View
        testID="app-content"
        aria-hidden={isBlocked}
        collapsable={false}
        style={[layout.fill, isBlocked && styles.hidden]}
      >
        <BlockedContext value={isBlocked}>{children}</BlockedContext>
      </View>
      {isBlocked && <View style={StyleSheet.absoluteFill}>{blockingScreen}</View>}
      {/* The system shows the last frame when the app resumes, before the lock can render. */}
      {isContentHidden && (
        <HeroSurface style={[StyleSheet.absoluteFill, layout.centered]}>
          <Logo size={96} />
        </HeroSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
