import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';
import { layout } from '@/constants/layout';
import { useAndroidBack } from '@/hooks/ui/use-android-back';
import { overlayStore, registerOverlay } from '@/stores/overlay-store';

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

function OverlayLayer({ label, onClose, children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const isCovered = useStore(overlayStore, ({ overlayIds }) => overlayIds.slice(0, -1).includes(overlayId));

  useEffect(() => registerOverlay(overlayId), [overlayId]);
  // A covered field must not keep the keyboard. This runs before the portal mounts a field with autoFocus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

function ScreenOverlay(props: OverlayProps): ReactNode {
  return useIsFocused() && <OverlayLayer {...props} />;
}

/** Covers the whole app while its screen is focused. Android's back button closes it. */
export function Overlay(props: OverlayProps): ReactNode {
  const isInsideScreen = useContext(NavigationContext) !== undefined;
  return isInsideScreen ? <ScreenOverlay {...props} /> : <OverlayLayer {...props} />;
}

/** Renders overlays above `children`. Their content can use the contexts above this host, but no navigation hook. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const hasOverlay = useStore(overlayStore, ({ overlayIds }) => overlayIds.length > 0);
  return (
    <Portal.Host>
      <View aria-hidden={hasOverlay} collapsable={false} style={layout.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}
