import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SPACING } from '@/constants/theme';
import { Text } from './text';

export interface Stat {
  label: string;
  value: number;
  color?: ColorName;
}

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="hero" color={color}>
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  stat: { flexGrow: 1 },
});
