import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/constants/layout';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useScrollOverflow } from '@/hooks/ui/use-scroll-overflow';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { Entrance } from './entrance';
import { Footer } from './footer';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons that stay below the scrolling content. With large text they scroll with it. */
  footer?: ReactNode;
  /** Pass false for a `List`: the sheet then takes the full height. */
  isScrollable?: boolean;
  /** When true, a tap on the backdrop only dismisses the keyboard. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

function SheetPanel({ title, onClose, footer, isScrollable = true, hasUnsavedInput, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const isFooterInline = useWindowClass().isLargeText && isScrollable;
  const contentStyle = [styles.content, Boolean(footer) && styles.aboveFooter];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the panel already has as padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[layout.fill, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        accessible={false}
        onPress={hasUnsavedInput ? () => Keyboard.dismiss() : onClose}
        style={[isScrollable && layout.fill, { minHeight: insets.top + SIZE.touchTarget }]}
      />
      <Entrance
        offsetY={48}
        style={[
          styles.panel,
          !isScrollable && layout.fill,
          { backgroundColor: colors.background, paddingBottom: insets.bottom },
        ]}
      >
        <View style={[layout.row, styles.header]}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4} style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView {...scrollViewProps} tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.scroll}>
            <View style={contentStyle}>{children}</View>
            {footer && isFooterInline ? <Footer>{footer}</Footer> : null}
          </ScrollView>
        ) : (
          <View style={[layout.fill, contentStyle]}>{children}</View>
        )}
        {footer && !isFooterInline ? <Footer hasDivider={isOverflowing}>{footer}</Footer> : null}
      </Entrance>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Mount it to open it, so that its state resets each time. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { padding: SPACING.gutter, paddingBottom: SPACING.gap },
  scroll: { flexGrow: 0 },
  aboveFooter: { paddingBottom: 4 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
});
