import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  getOptionColors,
  type Option,
  SegmentedControl,
  type SegmentedControlProps,
} from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { RADIUS, SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

/** The window width that one option needs for its count beside its label, at a `fontScale` of 1. */
const INLINE_OPTION_WIDTH = 125;
const MIN_STACKED_OPTION_WIDTH = 66;
const MAX_FONT_SCALE = 1.3;

interface CountFilterProps<Value> extends Pick<SegmentedControlProps<Value>, 'label' | 'value' | 'onChange'> {
  options: readonly (Option<Value> & { count: number })[];
  /** Pass false until the records load, because a count of 0 would state that there are none. */
  hasCounts?: boolean;
}

/** Selects a part of a list, and shows the size of each part. Every option stays on screen at any width. */
export function CountFilter<const Value extends string>({
  options,
  hasCounts = true,
  ...props
}: CountFilterProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const formatOption = ({ label, count }: (typeof options)[number]): string =>
    hasCounts ? `${label} ${count}` : label;

  if (width >= options.length * INLINE_OPTION_WIDTH * fontScale) {
    const inlineOptions = options.map((option) => ({ value: option.value, label: formatOption(option) }));
    return <SegmentedControl {...props} options={inlineOptions} />;
  }
  const flexBasis = MIN_STACKED_OPTION_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={formatOption(option)}
            aria-checked={isSelected}
            onPress={() => props.onChange(option.value)}
            style={[layout.centered, styles.option, { flexBasis }, getOptionColors(colors, isSelected)]}
          >
            <Text variant="header" color={isSelected ? 'accent' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {hasCounts ? option.count : '–'}
            </Text>
            <Text variant="chip" color={isSelected ? 'accent' : 'muted'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    minHeight: SIZE.control,
    paddingVertical: 4,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
});
