import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/constants/layout';
import { RADIUS, SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `translucent` is for the hero and the camera. */
  variant?: 'surface' | 'translucent' | 'gold';
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const variantStyles = {
    surface: { backgroundColor: colors.row, borderColor: colors.border },
    translucent: styles.translucent,
    gold: { backgroundColor: colors.gold, borderColor: colors.gold },
  };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[layout.centered, styles.button, variantStyles[variant]]}
    >
      <Icon name={icon} size={22} color={variant === 'gold' ? 'navy' : 'text'} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.touchTarget, height: SIZE.touchTarget, borderRadius: RADIUS.button, borderWidth: 1 },
  translucent: { backgroundColor: 'rgba(255, 255, 255, 0.12)', borderColor: 'transparent' },
});
