import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from './theme';

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.tight },
  stack: { gap: SPACING.gap },
  tightStack: { gap: SPACING.tight },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** Applies the gutter, and limits the line length on a tablet. */
  column: { width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center', paddingHorizontal: SPACING.gutter },
});
