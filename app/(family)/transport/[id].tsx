import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/school/record-screen';
import { BoardingPassCard } from '@/components/transport/boarding-pass-card';
import { PrintPassesButton } from '@/components/transport/print-passes-button';
import { StopTimeline } from '@/components/transport/stop-timeline';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useFamilyStudents } from '@/hooks/family/use-students-today';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteAssignment } from '@/hooks/transport/use-family-transport';
import { combineLoadables, getLoadedData, mapLoadable } from '@/utils/loadable';

export default function BoardingPassScreen(): ReactNode {
  const { t } = useTranslation();
  const studentId = useIdParam();
  const ownStudent = mapLoadable(
    useFamilyStudents(),
    (students) => students.find(({ id }) => id === studentId) ?? null,
  );
  const record = mapLoadable(
    combineLoadables(ownStudent, useRouteAssignment(getLoadedData(ownStudent)?.id ?? null)),
    ([student, assignment]) => student && assignment && { student, ...assignment },
  );

  return (
    <RecordScreen title={t('transport.pass.title')} loadable={record} missingMessage={t('transport.noRoute')}>
      {({ student, boardingPass, route }) => (
        <Screen
          title={t('transport.pass.title')}
          footer={
            <PrintPassesButton label={t('transport.pass.print')} route={route} riders={[{ student, boardingPass }]} />
          }
        >
          <BoardingPassCard student={student} boardingPass={boardingPass} route={route} />
          <Text variant="caption" color="muted" isCentered>
            {t('transport.pass.scope')}
          </Text>
          <SectionLabel>{t('transport.stops')}</SectionLabel>
          <StopTimeline stops={route.stops} ownStopId={boardingPass.stopId} />
        </Screen>
      )}
    </RecordScreen>
  );
}
