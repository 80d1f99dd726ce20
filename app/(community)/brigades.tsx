import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrigadeCard } from '@/components/brigades/brigade-card';
import { NextTurnCard } from '@/components/brigades/next-turn-card';
import { WeekNavigator } from '@/components/brigades/week-navigator';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { useCurrentWeek, useWeekBrigades } from '@/hooks/brigades/use-brigades';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';

export default function BrigadesScreen(): ReactNode {
  const { t } = useTranslation();
  const currentWeek = useCurrentWeek();
  const [week, setWeek] = useState(currentWeek);
  const weekBrigades = useWeekBrigades(week);
  const isEditable = useAccount().user.role === 'admin' && week >= currentWeek;
  useMarkSubjectRead('brigade');

  const currentWeekButton = week !== currentWeek && (
    <IconButton icon="today-outline" label={t('brigades.weeks.showCurrent')} onPress={() => setWeek(currentWeek)} />
  );
  const addButton = isEditable && (
    <Button icon="add" label={t('brigades.add')} onPress={() => router.navigate(`/admin/brigades/new?week=${week}`)} />
  );

  return (
    <Screen title={t('home.menu.brigades')} action={currentWeekButton} footer={addButton}>
      <NextTurnCard onSelectWeek={setWeek} />
      <WeekNavigator week={week} onChange={setWeek} />
      <LoadableView loadable={weekBrigades}>
        {(brigades) =>
          brigades.length > 0 ? (
            brigades.map((brigade) => <BrigadeCard key={brigade.id} brigade={brigade} isEditable={isEditable} />)
          ) : (
            <EmptyState icon="shield-checkmark-outline" {...t('brigades.empty', { returnObjects: true })} />
          )
        }
      </LoadableView>
    </Screen>
  );
}
