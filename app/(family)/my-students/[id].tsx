import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullStudentHistory, TodayStudentHistory } from '@/components/family/student-history';
import { UnavailableState } from '@/components/family/unavailable-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { useStudentsToday } from '@/hooks/family/use-students-today';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { mapLoadable } from '@/utils/loadable';

export default function FamilyStudentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const StudentHistory = useAccount().user.role === 'master' ? FullStudentHistory : TodayStudentHistory;
  const studentToday = mapLoadable(useStudentsToday(), (items) => items.find(({ student }) => student.id === id));
  useMarkSubjectRead('student', id);

  return (
    <Screen title={t('family.student.title')} isScrollable={false}>
      <LoadableView loadable={studentToday}>
        {(today) => (today ? <StudentHistory today={today} /> : <UnavailableState subject="student" />)}
      </LoadableView>
    </Screen>
  );
}
