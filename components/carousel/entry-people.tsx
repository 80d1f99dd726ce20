import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WarningChip } from '@/components/ui/chip';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { QueueItem } from '@/domain/carousel/queue';
import { findById } from '@/domain/directory/directory';
import { MINUTE_MS } from '@/domain/time/duration';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useNow } from '@/hooks/time/use-now';
import { joinDetails } from '@/utils/format';
import { IslandChip } from './island-chip';

/** At a `fontScale` of 1. With less, the island and the actions wrap to their own rows. */
const MIN_STUDENT_TEXT_WIDTH = 120;
const MIN_RECEIVER_WIDTH = 160;

export function EntryStudent({ entry, position }: QueueItem): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const island = useGateCollection('islands').get(entry.islandId);
  const group = findById(useGateCollection('groups'), entry.groupId);
  const minutes = Math.floor((useNow(MINUTE_MS / 4) - entry.createdAt) / MINUTE_MS);
  return (
    <View style={styles.person}>
      <Text testID="position" variant="heading" isCentered style={styles.position}>
        {position}
      </Text>
      <Photo name={entry.studentName} url={entry.studentPhotoUrl} />
      <View style={[layout.fill, layout.wrap, styles.studentDetails]}>
        <View style={[styles.studentText, { flexBasis: MIN_STUDENT_TEXT_WIDTH * fontScale }]}>
          <Text variant="title">{entry.studentName}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(group?.name, minutes < 1 ? t('carousel.justAdded') : t('carousel.waiting', { minutes }))}
          </Text>
        </View>
        {island && <IslandChip island={island} />}
      </View>
    </View>
  );
}

export function EntryReceiver({ entry: { receiverRef, foreign } }: { entry: CarouselEntry }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.person, styles.receiver, { flexBasis: MIN_RECEIVER_WIDTH * fontScale }]}>
      <Photo name={receiverRef.name} url={receiverRef.photoUrl} />
      <View style={styles.receiverText}>
        <Text variant="label">{receiverRef.name}</Text>
        {foreign ? (
          <WarningChip label={t('gate.verdicts.notFamily')} />
        ) : (
          <Text variant="caption" color="muted">
            {t(`common.relationships.${receiverRef.relationship ?? 'other'}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  position: { minWidth: 22, fontVariant: ['tabular-nums'] },
  studentDetails: { gap: 4 },
  studentText: { flexGrow: 1, flexShrink: 1 },
  // Takes the free space of its row, so that the actions grow only when they wrap to their own.
  receiver: { flexGrow: 1000, flexShrink: 1 },
  receiverText: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
