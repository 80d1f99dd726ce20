import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroSurface } from '@/components/ui/hero';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';

export const HERO_CARD_PADDING = 20;

/** A navy card with a gold caption, for the most important fact of a screen. */
export function HeroCard({
  icon,
  caption,
  children,
}: {
  icon: IconName;
  caption: string;
  children: ReactNode;
}): ReactNode {
  return (
    <HeroSurface style={styles.card}>
      <View style={[layout.row, styles.caption]}>
        <Icon name={icon} color="gold" />
        <Text variant="section" color="gold" style={layout.fill}>
          {caption}
        </Text>
      </View>
      {children}
    </HeroSurface>
  );
}

export function HeroDetail({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={[layout.row, styles.caption]}>
      <Icon name={icon} color="secondary" />
      <Text color="secondary" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: HERO_CARD_PADDING, borderRadius: RADIUS.sheet },
  caption: { gap: SPACING.tight },
});
