import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { layout } from '@/constants/layout';
import { type Colors, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { ColorDot } from './chip';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  colorHex?: string;
}

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
  /** What happens to options that do not fit on one line. */
  overflow?: 'scroll' | 'wrap';
  /** `pills` is for a filter below a row of tabs. */
  variant?: 'segments' | 'pills';
}

export function getOptionColors(colors: Colors, isSelected: boolean): ViewStyle {
  return isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.row, borderColor: colors.border };
}

/** One choice among a few: tabs, filters, and quick choices in forms. */
export function SegmentedControl<const Value extends string | number>({
  label,
  options,
  value,
  onChange,
  overflow = 'scroll',
  variant = 'segments',
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isTextPair = options.length === 2 && options.every(({ colorHex }) => !colorHex);
  const segments = (
    <View role="radiogroup" aria-label={label} style={overflow === 'wrap' ? layout.wrap : styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              layout.centered,
              styles.segment,
              variant === 'pills' && styles.pill,
              getOptionColors(colors, isSelected),
            ]}
          >
            {option.colorHex ? <ColorDot colorHex={option.colorHex} size={10} /> : null}
            <Text
              variant="label"
              color={isSelected ? 'accent' : 'muted'}
              isCentered
              style={[styles.label, isTextPair && styles.pairLabel]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

  if (overflow === 'wrap') return segments;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.group}
    >
      {segments}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', flexGrow: 1, gap: SPACING.tight },
  label: { flexShrink: 1 },
  // Gives two short labels segments of equal width.
  pairLabel: { minWidth: 96 },
  segment: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    minHeight: SIZE.touchTarget,
    minWidth: 56,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  pill: { flexGrow: 0, paddingHorizontal: SPACING.gutter, borderRadius: SIZE.touchTarget / 2 },
});
