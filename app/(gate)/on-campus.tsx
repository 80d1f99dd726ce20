import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { NoMatches } from '@/components/ui/no-matches';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { type Stat, StatRow } from '@/components/ui/stat-row';
import { SearchField } from '@/components/ui/text-field';
import { OnCampusList } from '@/components/visits/on-campus-list';
import { CAMPUS_CATEGORIES, type CampusCategory, type PersonOnCampus } from '@/domain/visits/on-campus';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useSearch } from '@/hooks/ui/use-search';
import { usePeopleOnCampus } from '@/hooks/visits/use-people-on-campus';

function getSearchText(person: PersonOnCampus): string {
  return person.category === 'students' ? person.name : `${person.name} ${person.visit?.organization ?? ''}`;
}

export default function OnCampusScreen(): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const people = usePeopleOnCampus();
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<CampusCategory | 'all'>('all');
  const matches = useSearch(people, getSearchText, query);

  const options = CAMPUS_CATEGORIES.map((value) => ({ value, label: t(`visits.onCampus.categories.${value}`) }));
  const stats: Stat[] = [
    { label: t('visits.onCampus.total'), value: people.length, color: 'accent' },
    ...options.map(({ value, label }) => ({
      label,
      value: people.filter(({ category }) => category === value).length,
    })),
  ];
  const summary = (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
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
      <SegmentedControl
        label={t('home.menu.onCampus')}
        options={[{ value: 'all', label: t('studentLog.filters.all') }, ...options]}
        value={selection}
        onChange={setSelection}
      />
      <LoadableView loadable={directoryStatus}>
        {() => (
          <OnCampusList
            key={selection}
            header={query === '' ? summary : undefined}
            people={matches}
            categories={selection === 'all' ? CAMPUS_CATEGORIES : [selection]}
            emptyState={query === '' ? emptyState : <NoMatches />}
          />
        )}
      </LoadableView>
    </Screen>
  );
}
