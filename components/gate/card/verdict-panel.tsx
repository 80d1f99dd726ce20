import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from '@/components/ui/entrance';
import { Icon } from '@/components/ui/icon';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { VERDICT_STYLES, type VerdictTone } from '@/components/ui/verdict-styles';
import { layout } from '@/constants/layout';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { hideToast, toastStore } from '@/stores/toast-store';
import { playHaptic } from '@/utils/haptics';

export interface Verdict {
  tone: VerdictTone;
  title: string;
  subtitle: string;
}

interface VerdictPanelProps {
  verdict: Verdict;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The full-screen result of a scan. Each verdict has a colour, an icon, words and a haptic. */
export function VerdictPanel({
  verdict: { tone, title, subtitle },
  footer,
  onClose,
  children,
}: VerdictPanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { background, content, icon } = VERDICT_STYLES[tone];

  useEffect(() => {
    // The previous person's green toast must not cover this verdict. A refusal stays until staff can have read it.
    if (toastStore.getState().toast?.tone === 'success') hideToast();
    playHaptic(tone);
    AccessibilityInfo.announceForAccessibility(`${title}. ${subtitle}`);
  }, [tone, title, subtitle]);

  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar style={content === 'navy' ? 'dark' : 'light'} />
      <View style={[layout.fill, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
        <View style={[styles.header, { backgroundColor: colors[background], paddingTop: insets.top + SPACING.gap }]}>
          <View style={[layout.column, layout.row]}>
            <Icon name={icon} size={40} color={content} />
            <View style={layout.fill}>
              <Text role="heading" variant="heading" color={content} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              <Text variant="label" color={content} maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            </View>
            <Touchable label={t('common.close')} onPress={onClose} style={[layout.centered, styles.close]}>
              <Icon name="close" size={28} color={content} />
            </Touchable>
          </View>
        </View>
        <Entrance offsetY={16} style={layout.fill}>
          <ScrollView contentContainerStyle={[layout.column, styles.content]}>{children}</ScrollView>
        </Entrance>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.footerScroll}
          contentContainerStyle={[layout.column, styles.footer]}
        >
          {footer}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.gutter,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  close: { width: SIZE.touchTarget, height: SIZE.touchTarget },
  content: { flexGrow: 1, gap: 10, paddingVertical: SPACING.gap },
  // With large text, a refusal and three buttons are taller than a small screen.
  footerScroll: { flexGrow: 0, maxHeight: '55%' },
  footer: { gap: 10, paddingTop: 4, paddingBottom: SPACING.gap },
});
