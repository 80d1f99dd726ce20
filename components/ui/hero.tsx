import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { layout } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { DarkThemeScope, useTheme } from '@/contexts/theme-context';

/** The navy gradient with a blue highlight. Its content always uses the dark theme. */
export function HeroSurface({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <LinearGradient colors={[colors.heroStart, colors.navy]} style={[styles.surface, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width="100%" height="100%">
          <Defs>
            <RadialGradient id={gradientId} cx="100%" cy="0%" fx="100%" fy="0%" r="70%">
              <Stop offset={0} stopColor={colors.primary} stopOpacity={0.5} />
              <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <DarkThemeScope>{children}</DarkThemeScope>
    </LinearGradient>
  );
}

/** For the `hero` of a `Screen`. Extends under the status bar. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <HeroSurface style={[styles.hero, { paddingTop: top + 14 }]}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  hero: { paddingBottom: 20, borderBottomLeftRadius: RADIUS.hero, borderBottomRightRadius: RADIUS.hero },
  content: { gap: 14, paddingHorizontal: 20 },
});
