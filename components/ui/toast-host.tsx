import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { hideToast, toastStore } from '@/stores/toast-store';
import { playHaptic } from '@/utils/haptics';
import { Entrance } from './entrance';
import { Icon } from './icon';
import { Text } from './text';
import { VERDICT_STYLES } from './verdict-styles';

const DURATION_MS = { success: 3000, warning: 5000, danger: 6000 };

/** Shows `showToast` messages at the top, clear of the main action, and lets touches through. */
export function ToastHost(): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    playHaptic(toast.tone);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { background, content, icon } = VERDICT_STYLES[toast.tone];
  return (
    <View style={[layout.column, styles.host, { top: top + SPACING.tight }]}>
      <Entrance
        key={toast.id}
        role="status"
        offsetY={-16}
        style={[layout.row, styles.toast, { backgroundColor: colors[background] }]}
      >
        <Icon name={icon} size={24} color={content} />
        <Text variant="label" color={content} style={layout.fill}>
          {toast.message}
        </Text>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', pointerEvents: 'none' },
  toast: { padding: 14, borderRadius: RADIUS.row, boxShadow: '0 8px 24px rgba(2, 6, 23, 0.3)' },
});
