import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/school/record-screen';
import { CheckpointScanner } from '@/components/school-life/checkpoint-scanner';
import { BoardingCard } from '@/components/transport/boarding/boarding-card';
import { BoardingProgressRow } from '@/components/transport/boarding/boarding-progress-row';
import { useIdParam } from '@/hooks/school-life/use-id-param';
import { useRouteRoster } from '@/hooks/transport/use-route-rosters';

export default function BoardingScanScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('home.menu.boarding')} loadable={useRouteRoster(useIdParam())}>
      {({ route, riders }) => (
        <CheckpointScanner
          title={t('home.menu.boarding')}
          hint={t('transport.boarding.hint')}
          refusalInstruction={t('transport.boarding.doNotBoard')}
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
    </RecordScreen>
  );
}
