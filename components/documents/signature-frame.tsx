import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { LIGHT_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { ThemeContext, THEMES } from '@/contexts/theme-context';
import { SIGNATURE_SIZE } from '@/domain/documents/signature';

interface SignatureFrameProps {
  signerName: string;
  hint?: string | null;
  /** The drawing, which covers the frame. */
  children: ReactNode;
}

/** The signature line. It is white in both themes, because the stored PNG has dark strokes and no background. */
export function SignatureFrame({ signerName, hint, children }: SignatureFrameProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        <ThemeContext value={THEMES.light}>
          <View style={[layout.fill, layout.centered]}>
            <Text color="muted" isCentered maxFontSizeMultiplier={1.4}>
              {hint}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {signerName}
            </Text>
          </View>
        </ThemeContext>
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.inputBorder,
    backgroundColor: LIGHT_COLORS.card,
    overflow: 'hidden',
  },
  frame: { aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height },
  line: {
    marginHorizontal: 22,
    paddingTop: SPACING.tight,
    paddingBottom: SPACING.gap,
    borderTopWidth: 1,
    borderColor: LIGHT_COLORS.border,
  },
});
