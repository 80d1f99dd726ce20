import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameFamilySheet, TransferMasterSheet } from '@/components/people/family-sheets';
import { PersonRow } from '@/components/people/person-row';
import { ConfirmCommandButton } from '@/components/school/confirm-command';
import { ProfileCard, Section, SectionGrid } from '@/components/school/profile-layout';
import { RecordScreen } from '@/components/school/record-screen';
import { SheetRow } from '@/components/school/sheet-row';
import { StudentRow } from '@/components/school/students/student-row';
import { Button } from '@/components/ui/button';
import { navigateBack } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { familiesCollection, type Family } from '@/domain/family/family';
import { sortByName } from '@/domain/text/search';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useDirectoryMembers } from '@/hooks/people/use-directory-members';
import { useDirectoryRecord } from '@/hooks/school/use-school-records';
import { joinDetails } from '@/utils/format';

function ManageSection({ family }: { family: Family }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t('people.families.manage')}>
      <Row
        icon="medkit-outline"
        title={t('people.families.records')}
        onPress={() => router.push(`/admin/family-records/${family.id}`)}
      />
      <SheetRow icon="swap-horizontal-outline" title={t('people.transfer.title')}>
        {(closeSheet) => <TransferMasterSheet family={family} onClose={closeSheet} />}
      </SheetRow>
      <SheetRow icon="create-outline" title={t('people.families.rename')}>
        {(closeSheet) => <RenameFamilySheet family={family} onClose={closeSheet} />}
      </SheetRow>
      <ConfirmCommandButton
        icon="trash-outline"
        command="deleteFamily"
        input={{ familyId: family.id }}
        text={t('people.families.delete', { name: family.name, returnObjects: true })}
        onAccepted={navigateBack}
      />
    </Section>
  );
}

function FamilyProfileScreen({ family }: { family: Family }): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const members = useDirectoryMembers(family);
  const students = [...useGateCollection('students').values()].filter(({ familyId }) => familyId === family.id);
  const enrolledStudents = sortByName(students.filter(({ status }) => status === 'enrolled'));
  const withdrawnStudents = sortByName(students.filter(({ status }) => status === 'withdrawn'));
  const hasActiveMaster = members.some(({ role, status }) => role === 'master' && status === 'active');
  const addRelativeButton = (
    <Button
      icon="add"
      label={t('people.families.addRelative')}
      onPress={() => router.push(`/admin/people/new?familyId=${family.id}`)}
    />
  );

  return (
    <Screen title={t('people.families.title')} footer={addRelativeButton}>
      <ProfileCard
        leading={<IconTile name="people" size={68} />}
        category={school.name}
        name={t('common.familyName', { name: family.name })}
        summary={joinDetails(
          t('school.studentCount', { count: enrolledStudents.length }),
          t('people.families.relativeCount', { count: members.length }),
        )}
      />
      {!hasActiveMaster && <Notice tone="warning" message={t('people.families.noActiveMaster')} />}
      <SectionGrid>
        <Section label={t('people.filters.relatives')}>
          {members.map((user) => (
            <PersonRow
              key={user.id}
              user={user}
              subtitle={joinDetails(
                t(`common.relationships.${user.relationship ?? 'other'}`),
                user.role === 'master' && t('common.roles.master'),
              )}
            />
          ))}
        </Section>
        <Section label={t('home.menu.students')}>
          {[...enrolledStudents, ...withdrawnStudents].map((student) => (
            <StudentRow key={student.id} student={student} />
          ))}
          <Button
            variant="secondary"
            icon="add"
            label={t('school.students.add')}
            onPress={() => router.push(`/admin/students/new?familyId=${family.id}`)}
          />
        </Section>
      </SectionGrid>
      <ManageSection family={family} />
    </Screen>
  );
}

export default function FamilyScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loadableFamily = useDirectoryRecord(familiesCollection, useGateCollection('families'), id);
  return (
    <RecordScreen title={t('people.families.title')} loadable={loadableFamily}>
      {(family) => <FamilyProfileScreen family={family} />}
    </RecordScreen>
  );
}
