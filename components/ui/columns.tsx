import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/theme';

interface ColumnsProps {
  /** At the default text size. It grows with the system's font scale. */
  minColumnWidth: number;
  children: ReactNode;
}

/** Lays out `children` side by side at equal widths, and wraps those that do not fit. */
export function Columns({ minColumnWidth, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  column: { flexGrow: 1, flexShrink: 1 },
});
