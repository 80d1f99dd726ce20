import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { SectionLabel } from '@/components/ui/section-label';
import { useStudentsToday } from '@/hooks/family/use-students-today';
import { StudentTodayRow } from './student-today-row';

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const studentsToday = useStudentsToday();
  return (
    <Card>
      <SectionLabel>{t('common.today')}</SectionLabel>
      <LoadableView loadable={studentsToday} skeletonRowCount={2}>
        {(students) =>
          students.length === 0 ? (
            <EmptyState
              icon="school-outline"
              title={t('home.noStudents.title')}
              message={t('home.noStudents.message')}
            />
          ) : (
            students.map((item) => (
              <StudentTodayRow
                key={item.student.id}
                {...item}
                onPress={() => router.push(`/my-students/${item.student.id}`)}
              />
            ))
          )
        }
      </LoadableView>
    </Card>
  );
}
