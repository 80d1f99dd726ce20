import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/constants/theme';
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
  const { fontScale } = useWindowDimensions();
  const groupName = useGroupName(student);
  return (
    <View style={[styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }]}>
      <Row
        leading={<Photo name={student.name} url={student.photoUrl} size={40} />}
        title={getFirstName(student.name)}
        subtitle={collectedStudentIds?.includes(student.id) ? t('authorizations.collected') : groupName}
        trailing={false}
        onPress={onPress && (() => onPress(student))}
      />
    </View>
  );
}

/** Compact rows, side by side where they fit. */
export function StudentGrid({ students, ...cellProps }: StudentGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {students.map((student) => (
        <StudentCell key={student.id} student={student} {...cellProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tight },
  cell: { flexGrow: 1, flexShrink: 1 },
});
