import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { useAccount } from '@/contexts/account-context';
import type { Student } from '@/domain/school/student';
import { LinkStudentSheet } from './link-student-sheet';
import { NoStudents } from './no-students';
import { StudentGrid } from './student-grid';

export function FamilyStudents({ students }: { students: readonly Student[] }): ReactNode {
  const { t } = useTranslation();
  const isMaster = useAccount().user.role === 'master';
  const [isLinking, setIsLinking] = useState(false);
  if (students.length === 0) return <NoStudents />;

  return (
    <>
      <SectionLabel>{t('family.students')}</SectionLabel>
      <StudentGrid students={students} onPress={({ id }) => router.navigate(`/my-students/${id}`)} />
      {isMaster && (
        <Row
          icon="link-outline"
          title={t('family.link.title')}
          subtitle={t('family.link.rowHint')}
          onPress={() => setIsLinking(true)}
        />
      )}
      {isLinking && <LinkStudentSheet onClose={() => setIsLinking(false)} />}
    </>
  );
}
