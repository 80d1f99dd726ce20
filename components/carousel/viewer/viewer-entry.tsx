import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip, WarningChip } from '@/components/ui/chip';
import { Entrance } from '@/components/ui/entrance';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { QueueItem } from '@/domain/carousel/queue';
import { joinDetails } from '@/utils/format';

interface ViewerEntryProps extends QueueItem {
  groupName: string | undefined;
  onPress(entry: CarouselEntry): void;
}

export const ViewerEntry = memo(function ViewerEntry({
  entry,
  position,
  groupName,
  onPress,
}: ViewerEntryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { studentName, receiverRef, foreign, flag } = entry;
  const details = joinDetails(
    groupName,
    foreign ? receiverRef.name : t(`common.relationships.${receiverRef.relationship ?? 'other'}`),
  );
  const unflaggedBorderColor = foreign ? colors.verdictForeign : colors.row;

  return (
    <Entrance offsetY={8}>
      <Touchable
        testID="viewer-entry"
        label={joinDetails(
          `${position}. ${studentName}`,
          details,
          foreign && t('gate.verdicts.notFamily'),
          flag && t('carousel.flag.flagged'),
        )}
        accessibilityHint={t('carousel.flag.title')}
        onPress={() => onPress(entry)}
        style={[
          styles.entry,
          { backgroundColor: colors.row, borderColor: flag ? colors.danger : unflaggedBorderColor },
        ]}
      >
        <Text variant="heading" isCentered style={styles.position}>
          {position}
        </Text>
        <Photo name={studentName} url={entry.studentPhotoUrl} size={52} />
        <View style={styles.text}>
          <Text variant="header">{studentName}</Text>
          <Text color="muted">{details}</Text>
          <View style={layout.wrap}>
            {foreign && <WarningChip label={t('gate.verdicts.notFamily')} />}
            {flag && <StatusChip tone="danger" label={t('carousel.flag.flagged')} />}
          </View>
        </View>
      </Touchable>
    </Entrance>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 9, borderRadius: RADIUS.row, borderWidth: 2 },
  position: { minWidth: 18, fontVariant: ['tabular-nums'] },
  text: { flex: 1, gap: 1 },
});
