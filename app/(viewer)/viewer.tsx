import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FlagEntrySheet } from '@/components/carousel/viewer/flag-entry-sheet';
import { ForeignReceiverBanner } from '@/components/carousel/viewer/foreign-receiver-banner';
import { IslandGrid } from '@/components/carousel/viewer/island-grid';
import { ViewerHeader } from '@/components/carousel/viewer/viewer-header';
import { EmptyState } from '@/components/ui/empty-state';
import { LightStatusBar } from '@/components/ui/light-status-bar';
import { LoadableView } from '@/components/ui/loadable-view';
import { DARK_COLORS, SIZE, SPACING } from '@/constants/theme';
import { DarkThemeScope } from '@/contexts/theme-context';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import { useViewerBoard } from '@/hooks/carousel/use-viewer-board';
import { useContainerWidth } from '@/hooks/ui/use-container-width';
import { useScreenAwake } from '@/hooks/ui/use-screen-awake';

export default function ViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const board = useViewerBoard();
  const { width, onLayout } = useContainerWidth();
  const [entryToFlag, setEntryToFlag] = useState<CarouselEntry | null>(null);
  const isWide = width >= SIZE.maxContentWidth;
  useScreenAwake();

  return (
    <SafeAreaView style={styles.screen}>
      <LightStatusBar />
      <DarkThemeScope>
        <View onLayout={onLayout} style={styles.content}>
          <ViewerHeader board={board} isWide={isWide} />
          <LoadableView loadable={board}>
            {(loadedBoard) =>
              loadedBoard.islands.length === 0 ? (
                <EmptyState
                  icon="color-palette-outline"
                  title={t('carousel.viewer.noIslands.title')}
                  message={t('carousel.viewer.noIslands.message')}
                />
              ) : (
                <>
                  <ForeignReceiverBanner board={loadedBoard} isWide={isWide} />
                  <IslandGrid board={loadedBoard} width={width} onEntryPress={setEntryToFlag} />
                </>
              )
            }
          </LoadableView>
        </View>
      </DarkThemeScope>
      {entryToFlag && <FlagEntrySheet entry={entryToFlag} onClose={() => setEntryToFlag(null)} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.navy },
  content: { flex: 1, gap: SPACING.gutter, padding: SPACING.gutter },
});
