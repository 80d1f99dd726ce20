import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/columns';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useGroupName } from '@/hooks/family/use-group-name';

const MIN_CELL_WIDTH = 150;

interface StudentGridProps {
  students: readonly Student[];
  collectedStudentIds?: readonly string[];
  onPress?(student: Student): void;
}

function StudentCell({
  student,
  collectedStudentIds,
  onPress,
}: Omit<StudentGridProps, 'students'> & { student: Student }): ReactNode {
  const { t } = useTranslation();
  const groupName = useGroupName(student);
  return (
    <Row
      leading={<Photo name={student.name} url={student.photoUrl} size={40} />}
      title={getFirstName(student.name)}
      subtitle={collectedStudentIds?.includes(student.id) ? t('authorizations.collected') : groupName}
      trailing={false}
      onPress={onPress && (() => onPress(student))}
    />
  );
}

/** Compact rows, side by side where they fit. */
export function StudentGrid({ students, ...cellProps }: StudentGridProps): ReactNode {
  return (
    <Columns minColumnWidth={MIN_CELL_WIDTH}>
      {students.map((student) => (
        <StudentCell key={student.id} student={student} {...cellProps} />
      ))}
    </Columns>
  );
}
