import type { ComponentProps, ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { Screen } from '@/components/ui/screen';
import { useAndroidBack } from '@/hooks/ui/use-android-back';

type BlockingScreenProps = ComponentProps<typeof Screen> & { onBack?(): void };

/** A screen outside the navigator. Android's back button exits the app and does not reach the covered screens. */
export function BlockingScreen({ onBack = BackHandler.exitApp, ...props }: BlockingScreenProps): ReactNode {
  useAndroidBack(onBack);
  return <Screen {...props} hasConnectionBanner={false} />;
}
