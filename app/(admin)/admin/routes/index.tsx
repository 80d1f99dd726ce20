import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/components/transport/route-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useRouteRosters } from '@/hooks/transport/use-route-rosters';

export default function RoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const addButton = <Button icon="add" label={t('transport.add')} onPress={() => router.push('/admin/routes/new')} />;

  return (
    <Screen title={t('home.menu.routes')} footer={addButton} isScrollable={false}>
      <LoadableView loadable={useRouteRosters()}>
        {(rosters) => (
          <List
            items={rosters}
            getKey={({ route }) => route.id}
            renderItem={({ route, riders }) => (
              <RouteRow
                route={route}
                riderCount={riders.length}
                onPress={() => router.push(`/admin/routes/${route.id}`)}
              />
            )}
            emptyState={
              <EmptyState icon="bus-outline" title={t('transport.empty.title')} message={t('transport.empty.admin')} />
            }
          />
        )}
      </LoadableView>
    </Screen>
  );
}
