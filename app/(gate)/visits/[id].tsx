import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { VisitDetailsScreen } from '@/components/visits/visit-details-screen';
import { useVisit } from '@/hooks/visits/use-visit';
import { getLoadedData } from '@/utils/loadable';

export default function VisitScreen(): ReactNode {
  const { t } = useTranslation();
  const loadableVisit = useVisit(useLocalSearchParams<{ id: string }>().id);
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
