import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GateActionNotice } from '@/components/gate/gate-action-notice';
import { LiveRowButton } from '@/components/gate/live-list';
import { MissingPhotoNotice } from '@/components/gate/missing-photo-notice';
import { RestrictionAlert } from '@/components/gate/restriction-alert';
import { Card } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { IconTile } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import type { QueueItem } from '@/domain/carousel/queue';
import { getPeopleToAcknowledge } from '@/domain/restrictions/pickup-restriction';
import { useGateAction } from '@/hooks/gate/use-gate-action';
import { useGateRecord } from '@/hooks/gate/use-gate-record';
import { toggleItem } from '@/utils/selection';
import { EntryReceiver, EntryStudent } from './entry-people';

interface QueuedEntryCardProps extends QueueItem {
  onCancel(entry: CarouselEntry): void;
}

export const QueuedEntryCard = memo(function QueuedEntryCard({
  entry,
  position,
  onCancel,
}: QueuedEntryCardProps): ReactNode {
  const { t } = useTranslation();
  const { id: entryId, studentId, studentName, receiverRef, flag } = entry;
  const restriction = useGateRecord((records) => records.pickupRestrictions, studentId);
  const user = useGateRecord((records) => records.users, receiverRef.userId);
  const { state, pendingType, submitAction } = useGateAction({ isInListRow: true });
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);

  function deliverStudent(): void {
    void submitAction(
      { type: 'deliver', entryId, studentId, acknowledgedIds },
      t('carousel.deliveredTo', { student: studentName, receiver: receiverRef.name }),
    );
  }

  return (
    <Card
      testID="carousel-entry"
      borderColor={entry.foreign ? 'verdictForeign' : 'border'}
      style={[styles.card, entry.foreign && styles.foreignCard]}
    >
      <EntryStudent entry={entry} position={position} />
      <RestrictionAlert
        people={getPeopleToAcknowledge(restriction, { isForeignReceiver: entry.foreign, user })}
        acknowledgedIds={acknowledgedIds}
        onChange={setAcknowledgedIds}
      />
      {flag && (
        <CheckboxRow
          leading={<IconTile name="flag" tone="danger" />}
          title={t('carousel.flag.acknowledge')}
          subtitle={t('carousel.flag.flaggedBecause', { reason: t(`carousel.flag.reasons.${flag.reason}`) })}
          isChecked={acknowledgedIds.includes(flag.id)}
          onChange={() => setAcknowledgedIds(toggleItem(acknowledgedIds, flag.id))}
        />
      )}
      <View style={layout.wrap}>
        <EntryReceiver entry={entry} />
        <View style={styles.actions}>
          <IconButton
            icon="close"
            label={t('carousel.cancel.open', { name: studentName })}
            isDisabled={pendingType !== null}
            onPress={() => onCancel(entry)}
          />
          <LiveRowButton
            isCompact
            label={t('carousel.deliver')}
            accessibilityLabel={t('carousel.deliverStudent', { name: studentName })}
            isLoading={pendingType !== null}
            onPress={deliverStudent}
            style={styles.deliver}
          />
        </View>
      </View>
      <MissingPhotoNotice photoUrl={receiverRef.photoUrl} />
      <GateActionNotice state={state} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.gap },
  foreignCard: { borderWidth: 2, padding: SPACING.gap - 1 },
  actions: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: SPACING.tight },
  deliver: { flexGrow: 1 },
});
