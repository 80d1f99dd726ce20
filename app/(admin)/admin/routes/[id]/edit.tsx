import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/school/record-screen';
import { RouteForm } from '@/components/transport/admin/route-form';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteRoster } from '@/hooks/transport/use-route-rosters';

export default function EditRouteScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('transport.edit')} loadable={useRouteRoster(useIdParam())}>
      {({ route }) => <RouteForm route={route} />}
    </RecordScreen>
  );
}
