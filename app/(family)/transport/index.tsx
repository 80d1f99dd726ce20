import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/components/transport/route-row';
import { StopTimeline } from '@/components/transport/stop-timeline';
import { StudentTransportRow } from '@/components/transport/student-transport-row';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import type { Route } from '@/domain/transport/route';
import { useStudentsToday } from '@/hooks/family/use-students-today';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { useSchoolRoutes } from '@/hooks/transport/use-family-transport';
import { combineLoadables } from '@/utils/loadable';

export default function TransportScreen(): ReactNode {
  const { t } = useTranslation();
  const sources = combineLoadables(useStudentsToday(), useSchoolRoutes());
  const [openRoute, setOpenRoute] = useState<Route | null>(null);
  useMarkSubjectRead('transport');

  return (
    <Screen title={t('home.menu.transport')}>
      <LoadableView loadable={sources}>
        {([students, routes]) =>
          routes.length === 0 ? (
            <EmptyState icon="bus-outline" title={t('transport.empty.title')} message={t('transport.empty.family')} />
          ) : (
            <>
              <SectionLabel>{t('transport.ownStudents')}</SectionLabel>
              {students.length === 0 && (
                <Row icon="school-outline" title={t('home.noStudents.title')} subtitle={t('home.noStudents.message')} />
              )}
              {students.map(({ student, status }) => (
                <StudentTransportRow key={student.id} student={student} status={status} />
              ))}
              <SectionLabel>{t('transport.schoolRoutes')}</SectionLabel>
              {routes.map((route) => (
                <RouteRow key={route.id} route={route} onPress={() => setOpenRoute(route)} />
              ))}
            </>
          )
        }
      </LoadableView>
      {openRoute && (
        <Sheet title={openRoute.name} onClose={() => setOpenRoute(null)}>
          <StopTimeline stops={openRoute.stops} />
        </Sheet>
      )}
    </Screen>
  );
}
