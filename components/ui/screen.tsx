import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useScrollOverflow } from '@/hooks/ui/use-scroll-overflow';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { ConnectionBanner } from './connection-banner';
import { Entrance } from './entrance';
import { Footer } from './footer';
import { Header, type HeaderProps } from './header';
import { LightStatusBar } from './light-status-bar';

/** The space between the caret and the footer or keyboard, for the rest of the field and its error. */
const CARET_CLEARANCE = 48;

interface ScreenProps extends Partial<HeaderProps> {
  /** A `Hero`, in place of the header. It scrolls with the content. */
  hero?: ReactNode;
  /** The main actions. They stay above the keyboard, or scroll with large text, for which they would leave no room. */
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
  const [footerHeight, setFooterHeight] = useState(0);
  const [isHeroScrolled, setIsHeroScrolled] = useState(false);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const isFooterInline = useWindowClass().isLargeText && isScrollable;
  const isFooterSticky = Boolean(footer) && !isFooterInline;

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
          {...scrollViewProps}
          // A hardware keyboard must be able to scroll content that has no control.
          tabIndex={0}
          bottomOffset={CARET_CLEARANCE + (isFooterSticky ? footerHeight : 0)}
          // An overscroll would show the light background above the hero.
          bounces={!hero}
          onScroll={hero ? ({ nativeEvent }) => setIsHeroScrolled(nativeEvent.contentOffset.y > 0) : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContainer}
        >
          {hero}
          {content}
          {footer && isFooterInline ? <Footer>{footer}</Footer> : null}
        </KeyboardAwareScrollView>
      ) : (
        content
      )}
      {isFooterSticky ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={{ backgroundColor: colors.background }}
        >
          <Footer hasDivider={isOverflowing || !isScrollable}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
      {hero ? <LightStatusBar /> : null}
      {isHeroScrolled && (
        <Entrance style={[styles.statusBarBackground, { height: insets.top, backgroundColor: colors.heroStart }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContainer: { flexGrow: 1 },
  content: { gap: SPACING.gap, paddingTop: SPACING.tight },
  scrollableContent: { flexGrow: 1, paddingBottom: SPACING.gutter },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
  belowHero: { paddingTop: SPACING.gutter },
});
