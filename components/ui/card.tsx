import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export function Card({ borderColor = 'border', style, ...props }: ViewProps & { borderColor?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...props} style={[styles.card, { backgroundColor: colors.card, borderColor: colors[borderColor] }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter, gap: SPACING.gap, borderRadius: RADIUS.card, borderWidth: 1 },
});
