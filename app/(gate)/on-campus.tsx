import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountFilter } from '@/components/gate/count-filter';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { NoMatches } from '@/components/ui/no-matches';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import { OnCampusList } from '@/components/visits/on-campus-list';
import { CAMPUS_CATEGORIES, type CampusCategory } from '@/domain/visits/on-campus';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { usePeopleOnCampus } from '@/hooks/visits/use-people-on-campus';

export default function OnCampusScreen(): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<CampusCategory | 'all'>('all');
  const { matches, countByCategory } = usePeopleOnCampus(query);
  const { visitors, staff, students } = countByCategory;

  const options = CAMPUS_CATEGORIES.map((value) => ({
    value,
    label: t(`visits.onCampus.categories.${value}`),
    count: countByCategory[value],
  }));
  const emptyState = (
    <EmptyState
      icon="people-outline"
      title={t('visits.onCampus.empty.title')}
      message={t('visits.onCampus.empty.message')}
    />
  );

  return (
    <Screen title={t('home.menu.onCampus')} isScrollable={false}>
      <SearchField label={t('visits.search')} value={query} onChange={setQuery} />
      <CountFilter
        label={t('home.menu.onCampus')}
        options={[{ value: 'all', label: t('studentLog.filters.all'), count: visitors + staff + students }, ...options]}
        hasCounts={directoryStatus.status === 'ready'}
        value={selection}
        onChange={setSelection}
      />
      <LoadableView loadable={directoryStatus}>
        {() => (
          <OnCampusList
            key={selection}
            people={matches}
            categories={selection === 'all' ? CAMPUS_CATEGORIES : [selection]}
            emptyState={query === '' ? emptyState : <NoMatches />}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
