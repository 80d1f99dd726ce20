import Ionicons from '@expo/vector-icons/Ionicons';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useServices } from '@/contexts/services-context';
import { AppStoresContext } from '@/contexts/stores-context';
import { useAppResume } from '@/hooks/ui/use-app-resume';
import { createAppStores, loadAppStores, startAppStores } from '@/stores/app-stores';
import { reportError } from '@/utils/report-error';
import { LanguageProvider } from './language-provider';
import { RecoveryBoundary } from './recovery-boundary';
import { ThemeProvider } from './theme-provider';

/** Keeps the splash screen until the persisted state is restored. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createAppStores(services));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    Promise.all([loadAppStores(stores), Ionicons.loadFont()])
      .catch(reportError)
      .finally(() => setIsLoaded(true));
  }, [stores]);

  useEffect(() => {
    if (!isLoaded) return;
    hideSplashScreen();
    return startAppStores(stores);
  }, [stores, isLoaded]);

  useAppResume(stores.connection.reconnect);

  if (!isLoaded) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppStoresContext value={stores}>
          <LanguageProvider>
            <ThemeProvider>
              <RecoveryBoundary>{children}</RecoveryBoundary>
            </ThemeProvider>
          </LanguageProvider>
        </AppStoresContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
