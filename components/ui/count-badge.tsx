import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { Text } from './text';

/** Overlaps the top right corner of its parent, whose label must include the count. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[layout.centered, styles.badge, { backgroundColor: colors.badge }]}>
      <Text variant="chip" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -8,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
  },
});
