import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useIsScreenVisible } from '@/hooks/account/use-is-screen-visible';

/** Makes the status bar light while a screen with a dark top is focused. */
export function LightStatusBar(): ReactNode {
  return useIsScreenVisible() && <StatusBar style="light" />;
}
