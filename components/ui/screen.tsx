import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { ConnectionBanner } from './connection-banner';
import { Header, type HeaderProps } from './header';
import { LightStatusBar } from './light-status-bar';

/** Keeps a focused field and its error above a one-button footer. */
const KEYBOARD_CLEARANCE = 110;

interface ScreenProps extends Partial<HeaderProps> {
  /** A `Hero`, in place of the header. It scrolls with the content. */
  hero?: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a `List` or fills the screen. */
  isScrollable?: boolean;
  /** Pass false when the content already reports the connection. */
  hasConnectionBanner?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  isTab,
  action,
  hero,
  footer,
  isScrollable = true,
  hasConnectionBanner = true,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const content = (
    <View
      style={[
        layout.column,
        styles.content,
        isScrollable ? styles.scrollableContent : layout.fill,
        Boolean(hero) && styles.belowHero,
      ]}
    >
      {hasConnectionBanner && <ConnectionBanner />}
      {children}
    </View>
  );

  return (
    <View
      style={[
        layout.fill,
        {
          backgroundColor: colors.background,
          paddingTop: hero ? 0 : insets.top,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {title !== undefined && <Header title={title} isTab={isTab} action={action} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContainer}
        >
          {hero}
          {content}
        </KeyboardAwareScrollView>
      ) : (
        content
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={{ backgroundColor: colors.background }}
        >
          <View style={[layout.column, styles.footer]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
      {hero ? <LightStatusBar /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContainer: { flexGrow: 1 },
  content: { gap: SPACING.gap, paddingTop: SPACING.tight },
  scrollableContent: { flexGrow: 1, paddingBottom: SPACING.gutter },
  belowHero: { paddingTop: SPACING.gutter },
  footer: { gap: SPACING.gap, paddingTop: SPACING.tight, paddingBottom: SPACING.gutter },
});
