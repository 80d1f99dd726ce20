import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/school/record-screen';
import { RouteDetail } from '@/components/transport/admin/route-detail';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteRoster } from '@/hooks/transport/use-route-rosters';

export default function RouteScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('home.menu.routes')} loadable={useRouteRoster(useIdParam())}>
      {({ route, riders }) => <RouteDetail route={route} riders={riders} />}
    </RecordScreen>
  );
}
