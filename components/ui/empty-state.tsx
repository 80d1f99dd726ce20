import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { type IconName, IconTile } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** A `Button` for the next step. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { isLargeText } = useWindowClass();
  return (
    <View style={[layout.centered, styles.container]}>
      <IconTile name={icon} size={isLargeText ? 56 : 88} />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.tight, paddingHorizontal: SPACING.gutter, paddingVertical: 28 },
  title: { marginTop: SPACING.tight },
  message: { maxWidth: 300, marginBottom: SPACING.tight },
});
