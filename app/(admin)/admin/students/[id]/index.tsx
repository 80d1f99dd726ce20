import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyRow } from '@/components/people/family-row';
import { MedicalSectionButton } from '@/components/records/medical-section-button';
import { StudentRestrictions } from '@/components/restrictions/student-restrictions';
import { ConfirmCommandButton } from '@/components/school/confirm-command';
import { PROFILE_PHOTO_SIZE, ProfileCard, Section, SectionGrid } from '@/components/school/profile-layout';
import { RecordScreen } from '@/components/school/record-screen';
import { FamilySection } from '@/components/school/students/family-section';
import { StudentCardSection, StudentDetailsSection } from '@/components/school/students/student-sections';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Screen } from '@/components/ui/screen';
import { findById } from '@/domain/directory/directory';
import { type Student, studentsCollection } from '@/domain/school/student';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useDirectoryRecord, useStudentSummary } from '@/hooks/school/use-school-records';
import { joinDetails } from '@/utils/format';

function StudentProfile({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const getSummary = useStudentSummary();
  return (
    <>
      <ProfileCard
        leading={<Photo name={student.name} url={student.photoUrl} size={PROFILE_PHOTO_SIZE} />}
        category={t(`school.students.statuses.${student.status}`)}
        name={student.name}
        summary={joinDetails(
          getSummary(student),
          student.externalId && t('school.recordId', { id: student.externalId }),
        )}
      />
      <StudentRestrictions student={student} />
    </>
  );
}

function EnrolledStudentScreen({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const editButton = (
    <Button
      icon="create-outline"
      label={t('school.students.edit')}
      onPress={() => router.push(`/admin/students/${student.id}/edit`)}
    />
  );
  return (
    <Screen title={t('school.students.title')} footer={editButton}>
      <StudentProfile student={student} />
      <SectionGrid>
        <FamilySection student={student} />
        <StudentDetailsSection student={student} />
        <StudentCardSection student={student} />
        <Section label={t('school.students.record')}>
          <MedicalSectionButton student={student} />
          <ConfirmCommandButton
            icon="exit-outline"
            command="withdrawStudent"
            input={{ studentId: student.id }}
            text={t('school.students.withdraw', { name: student.name, returnObjects: true })}
          />
        </Section>
      </SectionGrid>
    </Screen>
  );
}

function WithdrawnStudentScreen({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const family = findById(useGateCollection('families'), student.familyId);
  const reenrollButton = (
    <ConfirmCommandButton
      variant="primary"
      command="reenrollStudent"
      input={{ studentId: student.id }}
      text={t('school.students.reenroll', { name: student.name, returnObjects: true })}
    />
  );
  return (
    <Screen title={t('school.students.title')} footer={reenrollButton}>
      <StudentProfile student={student} />
      <Notice tone="warning" message={t('school.students.withdrawnNotice')} />
      <SectionGrid>
        {family && (
          <Section label={t('school.students.family')}>
            <FamilyRow family={family} />
          </Section>
        )}
        <StudentDetailsSection student={student} />
      </SectionGrid>
    </Screen>
  );
}

export default function StudentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loadableStudent = useDirectoryRecord(studentsCollection, useGateCollection('students'), id);
  return (
    <RecordScreen title={t('school.students.title')} loadable={loadableStudent}>
      {(student) =>
        student.status === 'enrolled' ? (
          <EnrolledStudentScreen student={student} />
        ) : (
          <WithdrawnStudentScreen student={student} />
        )
      }
    </RecordScreen>
  );
}
