import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Entrance } from '@/components/ui/entrance';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { ViewerBoard } from '@/hooks/carousel/use-viewer-board';
import { formatList } from '@/utils/format';

/** The banner does not scroll, so more lines would cover the queue. */
const MAX_LINE_COUNTS = { wide: 3, narrow: 2 };

export function ForeignReceiverBanner({
  board: { queue, islands },
  isWide,
}: {
  board: ViewerBoard;
  isWide: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const foreignEntries = queue.map(({ entry }) => entry).filter((entry) => entry.foreign);
  const entryByAuthorizationId = new Map(foreignEntries.map((entry) => [entry.receiverRef.authorizationId, entry]));

  const lines = Array.from(entryByAuthorizationId.values(), ({ receiverRef, islandId }) => {
    const studentNames = foreignEntries
      .filter((entry) => entry.receiverRef.authorizationId === receiverRef.authorizationId)
      .map((entry) => entry.studentName);
    return t('carousel.viewer.foreignBanner', {
      receiver: receiverRef.name,
      students: formatList(studentNames, t),
      island: islands.find(({ id }) => id === islandId)?.name,
    });
  });
  const maxLineCount = MAX_LINE_COUNTS[isWide ? 'wide' : 'narrow'];
  const overflowLines =
    lines.length > maxLineCount ? [t('carousel.viewer.moreForeign', { count: lines.length - maxLineCount })] : [];

  const message = [...lines.slice(0, maxLineCount), ...overflowLines].join('\n');

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Entrance role="alert" offsetY={-8} style={[layout.row, styles.banner, { backgroundColor: colors.verdictForeign }]}>
      <Icon name="warning" size={26} color="navy" />
      <Text variant={isWide ? 'header' : 'label'} color="navy" maxFontSizeMultiplier={1.2} style={layout.fill}>
        {message}
      </Text>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingVertical: 14, borderRadius: RADIUS.row },
});
