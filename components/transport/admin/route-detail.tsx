import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PrintPassesButton } from '@/components/transport/print-passes-button';
import { Button } from '@/components/ui/button';
import { StatusChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { List } from '@/components/ui/list';
import { Photo } from '@/components/ui/photo';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { findById } from '@/domain/directory/directory';
import type { Rider } from '@/domain/transport/riders';
import type { RouteStop } from '@/domain/transport/route';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useIsPassExpired } from '@/hooks/transport/use-is-pass-expired';
import type { RouteRoster } from '@/hooks/transport/use-route-rosters';
import { RiderSheet } from './rider-sheet';

type ListItem = { type: 'stop'; stop: RouteStop; riderCount: number } | { type: 'rider'; rider: Rider };

function listItems({ route, riders }: RouteRoster): ListItem[] {
  return route.stops.flatMap((stop): ListItem[] => {
    const stopRiders = riders.filter(({ boardingPass }) => boardingPass.stopId === stop.id);
    return [
      { type: 'stop', stop, riderCount: stopRiders.length },
      ...stopRiders.map((rider): ListItem => ({ type: 'rider', rider })),
    ];
  });
}

function StopHeading({ stop, riderCount }: { stop: RouteStop; riderCount: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={[layout.wrap, styles.stopHeading]}>
      <Text variant="title" color="accent">
        {stop.time}
      </Text>
      <Text role="heading" variant="title" style={styles.stopName}>
        {stop.name}
      </Text>
      <Text variant="caption" color="muted">
        {t('transport.riderCount', { count: riderCount })}
      </Text>
    </View>
  );
}

function RiderRow({ rider: { student, boardingPass }, onPress }: { rider: Rider; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const group = findById(useGateCollection('groups'), student.groupId);
  const warning = useIsPassExpired(boardingPass) ? t('transport.rider.expired') : undefined;

  return (
    <ChipRow
      leading={<Photo name={student.name} url={student.photoUrl} />}
      title={student.name}
      subtitle={group?.name}
      chip={warning === undefined ? undefined : <StatusChip tone="danger" label={warning} />}
      chipLabel={warning}
      onPress={onPress}
    />
  );
}

/** A route's stops in order, each with its students. */
export function RouteDetail({ route, riders }: RouteRoster): ReactNode {
  const { t } = useTranslation();
  const [openStudentId, setOpenStudentId] = useState<string | null>(null);
  const openRider = riders.find(({ student }) => student.id === openStudentId);

  const header = (
    <View style={layout.wrap}>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('transport.edit')}
        onPress={() => router.push(`/admin/routes/${route.id}/edit`)}
        style={styles.action}
      />
      {riders.length > 0 && (
        <PrintPassesButton
          variant="secondary"
          label={t('transport.printAll')}
          route={route}
          riders={riders}
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={route.name}
      footer={
        <Button
          icon="person-add-outline"
          label={t('transport.assign.title')}
          onPress={() => router.push(`/admin/routes/${route.id}/assign`)}
        />
      }
      isScrollable={false}
    >
      <List
        items={listItems({ route, riders })}
        getKey={(item) => (item.type === 'stop' ? `stop:${item.stop.id}` : item.rider.student.id)}
        getItemType={({ type }) => type}
        renderItem={(item) =>
          item.type === 'stop' ? (
            <StopHeading stop={item.stop} riderCount={item.riderCount} />
          ) : (
            <RiderRow rider={item.rider} onPress={() => setOpenStudentId(item.rider.student.id)} />
          )
        }
        header={header}
        emptyState={null}
      />
      {openRider && <RiderSheet route={route} rider={openRider} onClose={() => setOpenStudentId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stopHeading: { marginTop: SPACING.gap, rowGap: 0 },
  stopName: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1 },
});
