import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import type { ColorName, Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { getToneSurface } from './tone';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the adjacent text or the parent's label carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

export function IconTile({
  name,
  size = 40,
  tone = 'accent',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const backgroundColor = getToneSurface(useTheme().colors, tone);
  return (
    <View style={[layout.centered, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}
