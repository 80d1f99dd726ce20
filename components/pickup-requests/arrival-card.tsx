import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IslandSelector } from '@/components/gate/card/island-selector';
import { GateActionNotice } from '@/components/gate/gate-action-notice';
import { LiveRowButton } from '@/components/gate/live-list';
import { RestrictionAlert } from '@/components/gate/restriction-alert';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { type QueueItem, suggestIsland } from '@/domain/carousel/queue';
import { findById } from '@/domain/directory/directory';
import { createEnqueueAction } from '@/domain/gate/card-actions';
import { type Arrival, createArrivalScan } from '@/domain/pickup-requests/arrivals';
import type { Island } from '@/domain/school/island';
import { getFirstName } from '@/domain/text/names';
import { useGateAction } from '@/hooks/gate/use-gate-action';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { formatList } from '@/utils/format';
import { ArrivalPeople } from './arrival-people';

export function ArrivalCard({ arrival, queue }: { arrival: Arrival; queue: readonly QueueItem[] }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const islands = useGateCollection('islands');
  const { state, pendingType, submitAction } = useGateAction({ isInListRow: true });
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);
  const [islandId, setIslandId] = useState<string | null>(null);
  const { user, students } = arrival;
  const island = findById(islands, islandId) ?? suggestIsland(islands.values(), queue, user.familyId);

  function enqueueStudents({ id, name }: Island): void {
    const { identification } = createArrivalScan(user, clock.getTime());
    const studentNames = students.map(({ student }) => getFirstName(student.name));
    void submitAction(
      createEnqueueAction({ identification, selectedStudents: students, acknowledgedIds }, id),
      t('gate.accepted.enqueue', { island: name, names: formatList(studentNames, t) }),
    );
  }

  return (
    <Card testID="arrival" style={styles.card}>
      <ArrivalPeople arrival={arrival} />
      <RestrictionAlert
        people={students.flatMap(({ peopleToAcknowledge }) => peopleToAcknowledge)}
        acknowledgedIds={acknowledgedIds}
        onChange={setAcknowledgedIds}
      />
      <GateActionNotice state={state} />
      {island ? (
        <View>
          <IslandSelector island={island} onChange={setIslandId} />
          <LiveRowButton
            isCompact
            icon="car-outline"
            label={t('gate.actions.enqueue')}
            accessibilityLabel={t('pickupRequests.arriving.enqueue', { name: user.name })}
            isLoading={pendingType !== null}
            onPress={() => enqueueStudents(island)}
          />
        </View>
      ) : (
        <Notice tone="warning" message={t('carousel.viewer.noIslands.message')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.tight, padding: SPACING.gap } });
