import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MissingPhotoNotice } from '@/components/gate/missing-photo-notice';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { findById } from '@/domain/directory/directory';
import type { CardStudent } from '@/domain/gate/scan-card';
import type { Arrival } from '@/domain/pickup-requests/arrivals';
import { MINUTE_MS } from '@/domain/time/duration';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useNow } from '@/hooks/time/use-now';
import { joinDetails } from '@/utils/format';

function RequestedStudent({ student, status }: CardStudent): ReactNode {
  const { t } = useTranslation();
  const group = findById(useGateCollection('groups'), student.groupId);
  return (
    <View style={styles.student}>
      <Photo name={student.name} url={student.photoUrl} size={28} />
      <View style={[layout.fill, layout.wrap, styles.studentText]}>
        <Text variant="label">{student.name}</Text>
        {group && (
          <Text variant="caption" color="muted">
            {group.name}
          </Text>
        )}
        {status.state === 'notArrived' && (
          <Text variant="caption" color="warning">
            {t('gate.noEntryToday')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The relative, with a photo large enough to compare, and the students whom they request. */
export function ArrivalPeople({ arrival: { request, user, students } }: { arrival: Arrival }): ReactNode {
  const { t } = useTranslation();
  const minutes = Math.floor((useNow(MINUTE_MS / 4) - request.createdAt) / MINUTE_MS);
  const waitText = minutes < 1 ? t('pickupRequests.arriving.justArrived') : t('carousel.waiting', { minutes });
  return (
    <>
      <View style={[layout.row, styles.people]}>
        <Photo name={user.name} url={user.photoUrl} size={104} />
        <View style={layout.fill}>
          <Text variant="header">{user.name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(t(`common.relationships.${user.relationship ?? 'other'}`), waitText)}
          </Text>
          {students.map((cardStudent) => (
            <RequestedStudent key={cardStudent.student.id} {...cardStudent} />
          ))}
        </View>
      </View>
      <MissingPhotoNotice photoUrl={user.photoUrl} />
    </>
  );
}

const styles = StyleSheet.create({
  people: { alignItems: 'flex-start' },
  studentText: { rowGap: 0 },
  student: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight, marginTop: 6 },
});
