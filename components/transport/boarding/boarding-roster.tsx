import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStudentDetails } from '@/components/gate/card/use-student-details';
import { CountFilter } from '@/components/gate/count-filter';
import { CancelTransitionSheet } from '@/components/student-log/student-transitions';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { createScan, type Scan } from '@/domain/gate/scan-card';
import { BOARDING_STATES, type BoardingState, countRiders, type Rider } from '@/domain/transport/riders';
import { findStop } from '@/domain/transport/route';
import type { RouteRoster } from '@/hooks/transport/use-route-rosters';
import { formatStop } from '@/utils/transport/format-stop';
import { BoardingCard } from './boarding-card';

/** Who has boarded and who is missing. A student with no pass at hand is identified here, by their photo. */
export function BoardingRoster({ route, riders }: RouteRoster): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const getStudentDetails = useStudentDetails();
  const [filter, setFilter] = useState<BoardingState>('missing');
  const [scan, setScan] = useState<Scan | null>(null);
  const [riderToCancel, setRiderToCancel] = useState<Rider | null>(null);
  const transitionToCancel = riderToCancel?.status.transitions.at(-1);

  const counts = countRiders(riders);
  const filterOptions = BOARDING_STATES.map((value) => ({
    value,
    label: t(`transport.boarding.states.${value}`),
    count: counts[value],
  }));
  const emptyKey = riders.length === 0 ? 'noRiders' : filter;

  function renderRider(rider: Rider): ReactNode {
    const { student, boardingPass, status, boardingState } = rider;
    const details = getStudentDetails(rider);
    const stop = formatStop(findStop(route, boardingPass.stopId));
    const openCard = (): void =>
      setScan(createScan({ type: 'student', student, boardingPass }, { method: 'photo' }, clock.getTime()));
    const cancelButton = boardingState === 'boarded' && (
      <IconButton
        icon="arrow-undo-outline"
        label={t('transport.boarding.cancel', { name: student.name })}
        onPress={() => setRiderToCancel(rider)}
      />
    );

    return (
      <Row
        testID="rider"
        leading={<Photo name={student.name} url={student.photoUrl} size={56} />}
        title={student.name}
        subtitle={details}
        touchableProps={{ label: [student.name, details, stop].join(', ') }}
        actions={cancelButton}
        onPress={status.state === 'released' ? undefined : openCard}
      >
        <Text variant="caption" color="secondary">
          {stop}
        </Text>
      </Row>
    );
  }

  return (
    <Screen
      title={route.name}
      footer={
        <Button
          icon="scan-outline"
          label={t('transport.boarding.scan')}
          onPress={() => router.push(`/boarding/${route.id}/scan`)}
        />
      }
      isScrollable={false}
    >
      <CountFilter label={t('transport.assign.students')} options={filterOptions} value={filter} onChange={setFilter} />
      <List
        items={riders.filter(({ boardingState }) => boardingState === filter)}
        getKey={({ student }) => student.id}
        renderItem={renderRider}
        emptyState={
          <EmptyState
            icon="bus-outline"
            title={t(`transport.boarding.empty.${emptyKey}.title`)}
            message={t(`transport.boarding.empty.${emptyKey}.message`)}
          />
        }
      />
      {scan && <BoardingCard route={route} scan={scan} onClose={() => setScan(null)} />}
      {riderToCancel && transitionToCancel && (
        <CancelTransitionSheet
          student={riderToCancel.student}
          transition={transitionToCancel}
          onClose={() => setRiderToCancel(null)}
        />
      )}
    </Screen>
  );
}
