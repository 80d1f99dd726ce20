import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStudentDetails } from '@/components/gate/card/use-student-details';
import { StudentStateChip } from '@/components/gate/student-state-chip';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { Student } from '@/domain/school/student';
import { useStudentStatus } from '@/hooks/student-log/use-student-status';

export function StudentSummary({ student }: { student: Student }): ReactNode {
  const status = useStudentStatus(student);
  const getStudentDetails = useStudentDetails();
  return (
    <View style={layout.row}>
      <Photo name={student.name} url={student.photoUrl} size={96} />
      <View style={layout.fill}>
        <Text variant="header">{student.name}</Text>
        <Text color="secondary">{getStudentDetails({ student, status })}</Text>
        <View style={[layout.wrap, styles.chips]}>
          <StudentStateChip state={status.state} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: 6 } });
