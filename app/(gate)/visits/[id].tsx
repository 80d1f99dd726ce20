import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { VisitDetailsScreen } from '@/components/visits/visit-details-screen';
import { visitsCollection } from '@/domain/visits/visit';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useDirectoryRecord } from '@/hooks/school/use-school-records';
import { getLoadedData } from '@/utils/loadable';

export default function VisitScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loadableVisit = useDirectoryRecord(visitsCollection, useGateCollection('visits'), id);
  const visit = getLoadedData(loadableVisit);
  if (visit) return <VisitDetailsScreen visit={visit} />;

  return (
    <Screen title={t('visits.pass.title')}>
      <LoadableView loadable={loadableVisit} skeletonRowCount={3}>
        {() => (
          <EmptyState
            icon="id-card-outline"
            title={t('visits.missing.title')}
            message={t('visits.missing.message')}
            action={<Button label={t('visits.add')} onPress={() => router.replace('/visits/new')} />}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
