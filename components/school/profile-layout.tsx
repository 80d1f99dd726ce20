import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroSurface } from '@/components/ui/hero';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';

export const PROFILE_PHOTO_SIZE = 92;
const MAX_FULL_SIZE_NAME_LENGTH = 24;
const MIN_COLUMN_WIDTH = 330;

interface ProfileCardProps {
  /** A `Photo` or an `IconTile`. */
  leading: ReactNode;
  category: string;
  name: string;
  summary: string;
  chip?: ReactNode;
}

export function ProfileCard({ leading, category, name, summary, chip }: ProfileCardProps): ReactNode {
  return (
    <HeroSurface style={[layout.row, styles.card]}>
      {leading}
      <View style={styles.identity}>
        <Text variant="section" color="accent" maxFontSizeMultiplier={1.4}>
          {category}
        </Text>
        <Text
          role="heading"
          maxFontSizeMultiplier={1.4}
          variant={name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'header' : 'heading'}
        >
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {summary}
        </Text>
        {chip ? <View style={layout.wrap}>{chip}</View> : null}
      </View>
    </HeroSurface>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}

/** Has one column of `Section`s on a phone and two on a tablet. */
export function SectionGrid({ children }: { children: ReactNode }): ReactNode {
  return <TileGrid minTileWidth={MIN_COLUMN_WIDTH}>{children}</TileGrid>;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter, padding: SPACING.gutter, borderRadius: RADIUS.card },
  identity: { flex: 1, gap: 4 },
  section: { gap: 10, marginTop: SPACING.tight },
});
