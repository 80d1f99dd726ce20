import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { Icon, type IconName, IconTile } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Omitted with large text, which needs the width. */
  icon?: IconName;
  /** Replaces `icon`; usually a `Photo`. */
  leading?: ReactNode;
  /** A chip or a value. A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  /** Controls with their own press handlers. They are outside the row's touch area. */
  actions?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
  stripeColorHex?: string;
  onPress?(): void;
  touchableProps?: Partial<Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled' | 'label'>>;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  children,
  stripeColorHex,
  onPress,
  touchableProps,
  testID,
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const { isLargeText } = useWindowClass();
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile name={icon} />)}
      <View style={styles.text}>
        <Text variant="title">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && !actions && <Icon name="chevron-forward" color="muted" />)}
    </>
  );

  return (
    <View testID={testID} style={[styles.row, { backgroundColor: colors.row, borderColor: colors.border }]}>
      {stripeColorHex ? <View style={[styles.stripe, { backgroundColor: stripeColorHex }]} /> : null}
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          style={[layout.row, styles.content]}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[layout.row, styles.content]}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADIUS.row, borderWidth: 1, overflow: 'hidden' },
  stripe: { width: 6 },
  content: { flex: 1, minHeight: 60, paddingHorizontal: SPACING.gap, paddingVertical: 10 },
  text: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, paddingRight: SPACING.gap },
});
