import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/school-life/record-loader';
import { RouteForm } from '@/components/transport/admin/route-form';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteRoster } from '@/hooks/transport/use-route-rosters';

export default function EditRouteScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordLoader title={t('transport.edit')} record={useRouteRoster(useIdParam())}>
      {({ route }) => <RouteForm route={route} />}
    </RecordLoader>
  );
}
