import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickupRequestPanel } from '@/components/pickup-requests/pickup-request-panel';
import { Card } from '@/components/ui/card';
import { LoadableView } from '@/components/ui/loadable-view';
import { Photo } from '@/components/ui/photo';
import { SectionLabel } from '@/components/ui/section-label';
import { SIZE } from '@/constants/theme';
import { getFirstName } from '@/domain/text/names';
import { type StudentToday, useStudentsToday } from '@/hooks/family/use-students-today';
import { NoStudents } from './no-students';
import { StudentTodayRow } from './student-today-row';

function TodayContent({ studentsToday }: { studentsToday: StudentToday[] }): ReactNode {
  if (studentsToday.length === 0) return <NoStudents />;
  return (
    <>
      {studentsToday.map((today) => (
        <StudentTodayRow
          key={today.student.id}
          testID="student-today"
          today={today}
          leading={<Photo name={today.student.name} url={today.student.photoUrl} />}
          title={getFirstName(today.student.name)}
          onPress={() => router.navigate(`/my-students/${today.student.id}`)}
        />
      ))}
      <PickupRequestPanel studentsToday={studentsToday} />
    </>
  );
}

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const loadable = useStudentsToday();
  return (
    <Card>
      <SectionLabel>{t('common.today')}</SectionLabel>
      <LoadableView loadable={loadable} skeletonRowCount={2}>
        {(studentsToday) => <TodayContent studentsToday={studentsToday} />}
      </LoadableView>
      {/* Reserves the height of "Request pickup", which would otherwise move the tiles during a tap. */}
      {loadable.status === 'loading' && <View style={{ height: SIZE.control }} />}
    </Card>
  );
}
