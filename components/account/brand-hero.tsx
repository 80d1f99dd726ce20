import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hero } from '@/components/ui/hero';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';

export function BrandHero(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Hero>
      <View style={styles.content}>
        <Logo size={72} />
        <Text role="heading" variant="hero" style={styles.name}>
          Bellgate
        </Text>
        <View style={[styles.divider, { backgroundColor: colors.gold }]} />
        <Text color="secondary" isCentered>
          {t('account.tagline')}
        </Text>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 10, paddingVertical: 16 },
  name: { fontSize: 34, lineHeight: 42 },
  divider: { width: 40, height: 3, borderRadius: 2 },
});
