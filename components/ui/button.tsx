import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { layout } from '@/constants/layout';
import { type ColorName, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  gold: { background: 'gold', border: 'gold', content: 'navy' },
  secondary: { background: 'card', border: 'buttonBorder', content: 'text' },
  /** Opens the confirmation of a destructive action. */
  danger: { background: 'card', border: 'buttonBorder', content: 'danger' },
  /** Performs a destructive action. */
  destructive: { background: 'verdictRefused', border: 'verdictRefused', content: 'onPrimary' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  /** For screen readers, when `label` alone is ambiguous, such as "Deliver" in a list. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a button inside a row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  isCompact,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isLargeText } = useWindowClass();
  const { background, border, content } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        layout.centered,
        styles.button,
        isCompact && styles.compact,
        variant === 'primary' && !isDisabled && styles.glow,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={content} />
      )}
      <Text variant="title" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type TextButtonProps = Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress' | 'isDisabled'>;

export function TextButton({ label, accessibilityLabel, onPress, isDisabled }: TextButtonProps): ReactNode {
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled}
      style={[layout.centered, styles.textButton]}
    >
      <Text variant="title" color="accent" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACING.tight,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  compact: { minHeight: SIZE.touchTarget, paddingHorizontal: 14 },
  glow: { boxShadow: '0 6px 16px rgba(37, 99, 235, 0.32)' },
  label: { flexShrink: 1, fontWeight: '800' },
  textButton: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget },
});
