import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/school/record-screen';
import { BoardingRoster } from '@/components/transport/boarding/boarding-roster';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteRoster } from '@/hooks/transport/use-route-rosters';

export default function BoardingRosterScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('home.menu.boarding')} loadable={useRouteRoster(useIdParam())}>
      {({ route, riders }) => <BoardingRoster route={route} riders={riders} />}
    </RecordScreen>
  );
}
