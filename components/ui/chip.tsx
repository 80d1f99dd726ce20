import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { getToneSurface } from './tone';

export function ColorDot({ colorHex, size = 8 }: { colorHex: string; size?: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colorHex }} />;
}

export function StatusChip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getToneSurface(colors, tone) }]}>
      <ColorDot colorHex={colors[tone]} size={7} />
      <Text variant="chip" color={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** White text on a colour from `PALETTE`. */
export function ColorChip({ label, colorHex }: { label: string; colorHex: string }): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: colorHex }]}>
      <Text variant="chip" color="onPrimary" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function WarningChip({ label, icon = 'warning' }: { label: string; icon?: IconName }): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: useTheme().colors.verdictForeign }]}>
      <Icon name={icon} size={14} color="navy" />
      <Text variant="chip" color="navy" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
