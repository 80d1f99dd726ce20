import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

/** Fades in and slides from `offsetY` on mount. Reanimated skips the motion when the system reduces it. */
export function Entrance({ offsetY = 0, style, ...props }: ViewProps & { offsetY?: number }): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
