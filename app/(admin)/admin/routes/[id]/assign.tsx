import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/school/record-screen';
import { StopAssignmentForm } from '@/components/transport/admin/stop-assignment-form';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteRoster } from '@/hooks/transport/use-route-rosters';

export default function AssignStopScreen(): ReactNode {
  const { t } = useTranslation();
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();

  return (
    <RecordScreen title={t('transport.assign.title')} loadable={useRouteRoster(useIdParam())}>
      {({ route }) => <StopAssignmentForm route={route} initialStudentIds={studentId ? [studentId] : []} />}
    </RecordScreen>
  );
}
