import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyPhoneRow, MedicalSectionRows } from '@/components/records/medical-details';
import { SavedAtCaption } from '@/components/records/saved-at-caption';
import { StudentHeading } from '@/components/records/student-heading';
import { Card } from '@/components/ui/card';
import { LoadableView } from '@/components/ui/loadable-view';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { addressesCollection } from '@/domain/records/address';
import { findMedicalSection, medicalRecordsCollection } from '@/domain/records/medical-record';
import { sortByName } from '@/domain/text/search';
import { useDocument } from '@/hooks/data/use-document';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { joinDetails } from '@/utils/format';
import { combineLoadables } from '@/utils/loadable';

export default function FamilyRecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const { familyId } = useLocalSearchParams<{ familyId: string }>();
  const family = useGateCollection('families').get(familyId);
  const students = [...useGateCollection('students').values()].filter(
    (student) => student.familyId === familyId && student.status === 'enrolled',
  );
  const records = combineLoadables(
    useDocument(addressesCollection, familyId),
    useDocument(medicalRecordsCollection, familyId),
    useDirectoryStatus(),
  );

  return (
    <Screen title={family ? t('common.familyName', { name: family.name }) : t('records.title')}>
      <LoadableView loadable={records}>
        {([address, medicalRecord]) => (
          <>
            <SectionLabel>{t('records.address.title')}</SectionLabel>
            <Row
              icon="location-outline"
              title={address?.street ?? t('records.address.none')}
              subtitle={joinDetails(address?.city, address?.zip)}
            />
            <SectionLabel>{t('records.medical.title')}</SectionLabel>
            {medicalRecord ? (
              <EmergencyPhoneRow phone={medicalRecord.emergencyPhone} />
            ) : (
              <Row icon="medkit-outline" title={t('records.medical.noEmergencyPhone')} />
            )}
            {sortByName(students).map((student) => (
              <Card key={student.id}>
                <StudentHeading student={student} />
                <MedicalSectionRows section={findMedicalSection(medicalRecord, student.id)} />
              </Card>
            ))}
            <SavedAtCaption record={medicalRecord} />
          </>
        )}
      </LoadableView>
    </Screen>
  );
}
