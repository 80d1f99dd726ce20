import type { ReactNode } from 'react';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { getFirstName } from '@/domain/text/names';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { useTodayText } from '@/hooks/family/use-today-text';
import { StudentTodayChip } from './student-today-chip';

export function StudentTodayRow({ today, onPress }: { today: StudentToday; onPress(): void }): ReactNode {
  const { name, photoUrl } = today.student;
  return (
    <Row
      testID="student-today"
      leading={<Photo name={name} url={photoUrl} />}
      title={getFirstName(name)}
      subtitle={useTodayText(today)}
      trailing={<StudentTodayChip today={today} />}
      onPress={onPress}
    />
  );
}
