import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

const CORNERS_PATH =
  'M3 58V33A30 30 0 0 1 33 3h25M182 3h25a30 30 0 0 1 30 30v25M237 182v25a30 30 0 0 1-30 30h-25M58 237H33a30 30 0 0 1-30-30v-25';

export function Viewfinder({ hint }: { hint: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[layout.fill, layout.centered, styles.container]}>
      <View style={styles.frame}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 240 240">
          <Path d={CORNERS_PATH} fill="none" stroke={colors.gold} strokeWidth={6} strokeLinecap="round" />
        </Svg>
      </View>
      <Text
        variant="label"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={[styles.hint, { backgroundColor: colors.backdrop }]}
      >
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gutter, padding: SPACING.gutter },
  frame: { flexShrink: 1, width: 248, height: 248 },
  hint: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
  },
});
