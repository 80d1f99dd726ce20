import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/contexts/theme-context';

export function Logo({ size }: { size: number }): ReactNode {
  const { gold, navy } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={gold} />
      <Path d="M15 51V30a17 17 0 0 1 34 0v21" fill="none" stroke={navy} strokeWidth={5} strokeLinecap="round" />
      <Path d="M32 23c-5 0-7 4-7 8 0 5-1 6-3 9h20c-2-3-3-4-3-9 0-4-2-8-7-8zM29 42a3 3 0 0 0 6 0z" fill={navy} />
    </Svg>
  );
}
