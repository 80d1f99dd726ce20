import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { Photo } from '@/components/ui/photo';
import type { Student } from '@/domain/school/student';
import { useStudentSummary } from '@/hooks/school/use-school-records';

interface StudentRowProps {
  student: Student;
  /** Makes the row a checkbox. Without it, the row opens the student. */
  selection?: { isChecked: boolean; onChange(): void };
}

export function StudentRow({ student, selection }: StudentRowProps): ReactNode {
  const { t } = useTranslation();
  const getSummary = useStudentSummary();
  const row = {
    leading: <Photo name={student.name} url={student.photoUrl} />,
    title: student.name,
    subtitle: student.status === 'enrolled' ? getSummary(student) : t('school.students.filters.withdrawn'),
  };
  if (selection) return <CheckboxRow {...row} {...selection} />;

  const warning =
    student.status === 'enrolled' && student.familyId === null ? t('school.students.filters.noFamily') : undefined;
  return (
    <ChipRow
      {...row}
      chip={warning ? <StatusChip tone="warning" label={warning} /> : undefined}
      chipLabel={warning}
      onPress={() => router.push(`/admin/students/${student.id}`)}
    />
  );
}
