import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hero } from '@/components/ui/hero';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { useWindowClass } from '@/hooks/ui/use-window-class';

export function BrandHero(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useWindowClass();
  return (
    <Hero>
      <View style={[styles.content, isShort && styles.shortContent]}>
        <Logo size={isShort ? 48 : 72} />
        <Text role="heading" variant="hero" style={styles.name}>
          Bellgate
        </Text>
        {!isShort && (
          <>
            <View style={[styles.divider, { backgroundColor: colors.gold }]} />
            <Text color="secondary" isCentered>
              {t('account.tagline')}
            </Text>
          </>
        )}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 10, paddingVertical: 16 },
  shortContent: { flexDirection: 'row', justifyContent: 'center', paddingVertical: 0 },
  name: { fontSize: 34, lineHeight: 42 },
  divider: { width: 40, height: 3, borderRadius: 2 },
});
