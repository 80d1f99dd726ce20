import { Children, createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useContainerWidth } from '@/hooks/ui/use-container-width';
import { CountBadge } from './count-badge';
import { type IconName, IconTile } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_TILE_WIDTH = 112;
const MAX_COLUMN_COUNT = 4;
const HALF_GAP = 5;

const IsSingleColumnContext = createContext(false);

interface TileProps {
  icon: IconName;
  label: string;
  badgeCount?: number;
  onPress(): void;
}

export function Tile({ icon, label, badgeCount = 0, onPress }: TileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSingleColumn = useContext(IsSingleColumnContext);
  return (
    <Touchable
      label={badgeCount > 0 ? t('common.withBadge', { label, count: badgeCount }) : label}
      onPress={onPress}
      style={[
        styles.tile,
        isSingleColumn && styles.wideTile,
        { backgroundColor: colors.row, borderColor: colors.border },
      ]}
    >
      <View>
        <IconTile name={icon} />
        <CountBadge count={badgeCount} />
      </View>
      <Text variant="label" style={isSingleColumn ? styles.wideLabel : styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Has fewer columns on a narrow screen and with large text. */
export function TileGrid({
  children,
  minTileWidth = MIN_TILE_WIDTH,
}: {
  children: ReactNode;
  minTileWidth?: number;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useContainerWidth();
  const tileCount = Children.toArray(children).length;
  const columnCount = Math.max(
    1,
    Math.min(MAX_COLUMN_COUNT, tileCount, Math.floor(width / (minTileWidth * fontScale))),
  );
  return (
    <View onLayout={onLayout} style={styles.grid}>
      <IsSingleColumnContext value={columnCount === 1}>
        {Children.map(
          children,
          (tile) =>
            tile && <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>{tile}</View>,
        )}
      </IsSingleColumnContext>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  // "Announcements" must fit one of three columns on a phone 375 points wide.
  label: { fontSize: 12.5, letterSpacing: -0.2, textAlign: 'center' },
  wideTile: { flexDirection: 'row', gap: SPACING.gutter, paddingHorizontal: SPACING.gap, paddingVertical: 10 },
  wideLabel: { flex: 1 },
});
