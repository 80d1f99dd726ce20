import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { type ColorName, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

const MAX_FONT_SCALE = 2;
/** Headings scale less, as the systems' own do, so that a long word still fits on one line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  hero: 1.4,
  heading: 1.6,
  header: 1.8,
};

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
