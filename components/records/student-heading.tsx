import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { Student } from '@/domain/school/student';

export function StudentHeading({ student }: { student: Student }): ReactNode {
  return (
    <View style={layout.row}>
      <Photo name={student.name} url={student.photoUrl} />
      <Text role="heading" variant="header" style={layout.fill}>
        {student.name}
      </Text>
    </View>
  );
}
