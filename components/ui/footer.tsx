import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

/** The main actions of a screen or sheet. A divider marks the edge at which the content above is clipped. */
export function Footer({ hasDivider, children }: { hasDivider?: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.footer, { borderColor: hasDivider ? colors.border : 'transparent' }]}>
      <View style={[layout.column, layout.stack]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.gap, paddingBottom: SPACING.gutter, borderTopWidth: 1 },
});
