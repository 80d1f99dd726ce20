import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardingProgressRow } from '@/components/transport/boarding/boarding-progress-row';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { useRouteRosters } from '@/hooks/transport/use-route-rosters';

export default function BoardingRoutesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('home.menu.boarding')} isScrollable={false}>
      <LoadableView loadable={useRouteRosters()}>
        {(rosters) => (
          <List
            items={rosters}
            header={rosters.length > 0 ? <SectionLabel>{t('transport.boarding.chooseRoute')}</SectionLabel> : undefined}
            getKey={({ route }) => route.id}
            renderItem={(roster) => (
              <BoardingProgressRow {...roster} onPress={() => router.push(`/boarding/${roster.route.id}`)} />
            )}
            emptyState={
              <EmptyState icon="bus-outline" title={t('transport.empty.title')} message={t('transport.empty.staff')} />
            }
          />
        )}
      </LoadableView>
    </Screen>
  );
}
