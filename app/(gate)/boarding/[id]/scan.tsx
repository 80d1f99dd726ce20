import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckpointScanner } from '@/components/school-life/checkpoint-scanner';
import { RecordLoader } from '@/components/school-life/record-loader';
import { BoardingCard } from '@/components/transport/boarding/boarding-card';
import { BoardingProgressRow } from '@/components/transport/boarding/boarding-progress-row';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteRoster } from '@/hooks/transport/use-route-rosters';

export default function BoardingScanScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordLoader title={t('home.menu.boarding')} record={useRouteRoster(useIdParam())}>
      {({ route, riders }) => (
        <CheckpointScanner
          title={t('home.menu.boarding')}
          hint={t('transport.boarding.hint')}
          summary={
            <BoardingProgressRow
              route={route}
              riders={riders}
              onPress={() => router.dismissTo(`/boarding/${route.id}`)}
            />
          }
          renderCard={(scan, onClose) => <BoardingCard route={route} scan={scan} onClose={onClose} />}
        />
      )}
    </RecordLoader>
  );
}
