import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/school-life/record-loader';
import { StopAssignmentForm } from '@/components/transport/admin/stop-assignment-form';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteRoster } from '@/hooks/transport/use-route-rosters';

export default function AssignStopScreen(): ReactNode {
  const { t } = useTranslation();
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();

  return (
    <RecordLoader title={t('transport.assign.title')} record={useRouteRoster(useIdParam())}>
      {({ route }) => <StopAssignmentForm route={route} initialStudentIds={studentId ? [studentId] : []} />}
    </RecordLoader>
  );
}
