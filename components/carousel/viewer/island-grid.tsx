import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { QueueItem } from '@/domain/carousel/queue';
import { splitIntoBatches } from '@/domain/database/batches';
import type { Island } from '@/domain/school/island';
import type { ViewerBoard } from '@/hooks/carousel/use-viewer-board';
import { ViewerEntry } from './viewer-entry';

/** At a `fontScale` of 1. */
const MIN_COLUMN_WIDTH = 250;
const MAX_HEADER_FONT_SCALE = 1.3;

interface IslandColumnProps {
  island: Island;
  groups: ViewerBoard['groups'];
  queue: readonly QueueItem[];
  onEntryPress(entry: CarouselEntry): void;
}

function IslandColumn({ island, groups, queue, onEntryPress }: IslandColumnProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="region"
      aria-label={t('common.islandName', { name: island.name })}
      style={[styles.column, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <View testID="island-header" style={[layout.row, styles.header, { backgroundColor: island.colorHex }]}>
        <Text
          role="heading"
          variant="hero"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={layout.fill}
        >
          {island.name}
        </Text>
        <Text variant="hero" color="onPrimary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {queue.length}
        </Text>
      </View>
      <View style={styles.entries}>
        {queue.map((item) => (
          <ViewerEntry
            key={item.entry.id}
            {...item}
            groupName={groups.find(({ id }) => id === item.entry.groupId)?.name}
            onPress={onEntryPress}
          />
        ))}
        {queue.length === 0 && (
          <Text color="muted" isCentered style={styles.empty}>
            {t('carousel.noOneWaiting')}
          </Text>
        )}
      </View>
    </View>
  );
}

interface IslandGridProps extends Pick<IslandColumnProps, 'onEntryPress'> {
  board: ViewerBoard;
  width: number;
}

export function IslandGrid({ board: { islands, groups, queue }, width, onEntryPress }: IslandGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const rowCount = Math.ceil(islands.length / Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale))));
  const rows = splitIntoBatches(islands, Math.ceil(islands.length / rowCount));
  return (
    <ScrollView contentContainerStyle={styles.grid} showsVerticalScrollIndicator={false}>
      {rows.map((rowIslands, rowIndex) => (
        <View key={rowIndex} style={[styles.grid, styles.gridRow]}>
          {rowIslands.map((island) => (
            <IslandColumn
              key={island.id}
              island={island}
              groups={groups}
              queue={queue.filter(({ entry }) => entry.islandId === island.id)}
              onEntryPress={onEntryPress}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.gap },
  gridRow: { flexDirection: 'row' },
  column: { flex: 1, borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
  entries: { gap: 10, padding: 10 },
  empty: { paddingVertical: SPACING.tight },
});
