import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { SIZE, SPACING } from '@/constants/theme';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  /** A tab has no back button. */
  isTab?: boolean;
  /** One `IconButton`. */
  action?: ReactNode;
}

/** Goes to Home when a deep link opened the screen and there is no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, isTab, action }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, layout.row, styles.header]}>
      <View style={styles.side}>
        {!isTab && <IconButton icon="arrow-back" label={t('common.back')} onPress={navigateBack} />}
      </View>
      <Text
        role="heading"
        variant="header"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={layout.fill}
      >
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.tight, paddingVertical: SPACING.tight },
  side: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
});
